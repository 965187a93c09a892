import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { fillCheckedField, pressControl } from '../../../test/appSteps';
import { fillAllRegistrationSteps, launchAsGuest } from '../../../test/guestSteps';

const CODE_LABEL = 'Referral code (optional)';
const CHECK_ROUTE = 'POST /auth/referral-code/check';
const SESSION_ROUTE = 'POST /auth/session';

test('a valid code shows its bonus', async () => {
  await launchAsGuest();

  await fillCheckedField(CODE_LABEL, 'K7M2QX9A');

  expect(screen.getByText('Earn 100 XP and you both get 200 XP.')).toBeOnTheScreen();
});

test('an unknown code is refused beside its field', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[CHECK_ROUTE] = () => createErrorResponse(422, 'referral_code_unknown');

  await fillCheckedField(CODE_LABEL, 'K7M2QX9A');

  expect(screen.getByRole('alert')).toHaveTextContent(/We don't know that code/);
});

test('an incomplete code disables sign-up', async () => {
  await launchAsGuest();

  await fillCheckedField(CODE_LABEL, 'K7M');

  expect(screen.getByRole('button', { name: 'Create free account' })).toBeDisabled();
});

test('a check that gets a 5xx leaves sign-up enabled', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[CHECK_ROUTE] = () => createErrorResponse(503, 'service_unavailable');

  await fillCheckedField(CODE_LABEL, 'K7M2QX9A');

  expect(screen.getByRole('button', { name: 'Create free account' })).toBeEnabled();
});

test('a pasted code is sent in its canonical form', async () => {
  const phone = await launchAsGuest();
  await fillCheckedField(CODE_LABEL, ' k7m2 qx9a ');
  await fillAllRegistrationSteps();

  await pressControl('Start earning');

  expect(phone.api.listRequests(SESSION_ROUTE)[0].body).toMatchObject({
    registration: { referralCode: 'K7M2QX9A' },
  });
});

test('a code that is refused in the last step can be cleared there', async () => {
  const phone = await launchAsGuest();
  await fillCheckedField(CODE_LABEL, 'K7M2QX9A');
  await fillAllRegistrationSteps();
  phone.api.handlers[CHECK_ROUTE] = () => createErrorResponse(422, 'referral_code_unknown');
  phone.api.handlers[SESSION_ROUTE] = () => createErrorResponse(422, 'referral_code_unknown');
  await pressControl('Start earning');

  await pressControl('Clear the code');
  await pressControl('Start earning');

  expect(phone.api.listRequests(SESSION_ROUTE)[1].body).toMatchObject({
    registration: { displayName: 'NovaRider', referralCode: null },
  });
});
