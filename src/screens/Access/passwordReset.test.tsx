import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { fillField, pressControl } from '../../../test/appSteps';
import { EMAIL, enterCode, launchAsGuest, PASSWORD } from '../../../test/guestSteps';

const PASSWORD_ROUTE = 'POST /auth/password';

async function submitPasswordReset() {
  await pressControl('Sign in');
  await fillField('E-mail', EMAIL);
  await pressControl('Forgot password?');
  await pressControl('Send my code');
  await enterCode();
  await fillField('New password', PASSWORD);
  await pressControl('Save and sign in');
}

test('a password reset opens Home', async () => {
  await launchAsGuest();

  await submitPasswordReset();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('an expired verification is renewed without retyping the new password', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[PASSWORD_ROUTE] = () => createErrorResponse(422, 'verification_expired');
  await submitPasswordReset();

  await pressControl('Get a new code');
  await enterCode('654321');
  await pressControl('Save and sign in');

  expect(phone.api.listRequests(PASSWORD_ROUTE)[1].body).toMatchObject({
    password: PASSWORD,
    verificationToken: 'token-654321',
  });
});
