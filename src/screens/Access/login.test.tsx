import { screen } from '@testing-library/react-native';

import { createRefusal } from '../../../dev/memoryApi/routes';
import { EMAIL, enterCode, launchAsGuest, PASSWORD, submitLogin } from '../../../test/guestSteps';
import { createSignedInPhone, fillField, launchApp, pressControl } from '../../../test/testPhone';
import type { ErrorBody } from '../../store/api/generatedApi';

const SESSION_ROUTE = 'POST /auth/session';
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

test('signing in opens Home', async () => {
  await launchAsGuest();

  await submitLogin();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a wrong password is shown in the form', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[SESSION_ROUTE] = () => createRefusal(401, 'credentials_invalid');

  await submitLogin();

  expect(screen.getByRole('alert')).toHaveTextContent("That e-mail and password don't match.");
});

test('after a 5xx, "Try again" sends the same input', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[SESSION_ROUTE] = () => createRefusal(500, 'internal_error');
  await submitLogin();

  await pressControl('Try again');

  expect(phone.api.listRequests(SESSION_ROUTE)[1].body).toMatchObject({
    email: EMAIL,
    password: PASSWORD,
  });
});

test('pending deletion returns to Welcome with the erasure date', async () => {
  const phone = await launchAsGuest();
  const body: ErrorBody = {
    code: 'account_pending_deletion',
    message: '',
    erasesAt: '2027-02-03T12:00:00Z',
  };
  phone.api.handlers[SESSION_ROUTE] = () => Response.json(body, { status: 403 });

  await submitLogin();

  expect(screen.getByText('Its personal data will be erased on 3 Feb 2027.')).toBeOnTheScreen();
});

test('the device limit returns to Welcome with the support address', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[SESSION_ROUTE] = () => createRefusal(403, 'device_limit_reached');

  await submitLogin();

  expect(screen.getByText(/support@playlode.example/)).toBeOnTheScreen();
});

test('a rejected refresh token returns to Welcome with a message', async () => {
  const phone = await createSignedInPhone();
  phone.api.handlers['GET /home'] = () => createRefusal(401, 'token_invalid');
  phone.api.handlers['POST /auth/refresh'] = () => createRefusal(401, 'token_invalid');

  await launchApp(phone);

  expect(screen.getByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
});

test('a password reset opens Home', async () => {
  await launchAsGuest();

  await submitPasswordReset();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('an expired verification is renewed without retyping the new password', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[PASSWORD_ROUTE] = () => createRefusal(422, 'verification_expired');
  await submitPasswordReset();

  await pressControl('Get a new code');
  await enterCode('654321');
  await pressControl('Save and sign in');

  expect(phone.api.listRequests(PASSWORD_ROUTE)[1].body).toMatchObject({
    password: PASSWORD,
    verificationToken: 'token-654321',
  });
});
