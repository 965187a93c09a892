import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { launchApp, pressControl } from '../../../test/appSteps';
import { EMAIL, launchAsGuest, PASSWORD, submitLogin } from '../../../test/guestSteps';
import { createSignedInPhone, revokeSignIn } from '../../../test/testPhone';

const SESSION_ROUTE = 'POST /auth/session';

test('signing in opens Home', async () => {
  await launchAsGuest();

  await submitLogin();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a wrong password is shown in the form', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[SESSION_ROUTE] = () => createErrorResponse(401, 'credentials_invalid');

  await submitLogin();

  expect(screen.getByRole('alert')).toHaveTextContent("That e-mail and password don't match.");
});

test('after a 5xx, "Try again" sends the same input', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[SESSION_ROUTE] = () => createErrorResponse(500, 'internal_error');
  await submitLogin();

  await pressControl('Try again');

  expect(phone.api.listRequests(SESSION_ROUTE)[1].body).toMatchObject({
    email: EMAIL,
    password: PASSWORD,
  });
});

test('pending deletion returns to Welcome with the erasure date', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[SESSION_ROUTE] = () =>
    createErrorResponse(403, 'account_pending_deletion', { erasesAt: '2027-02-03T12:00:00Z' });

  await submitLogin();

  expect(screen.getByText('Its personal data will be erased on 3 Feb 2027.')).toBeOnTheScreen();
});

test('the device limit returns to Welcome with the support address', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[SESSION_ROUTE] = () => createErrorResponse(403, 'device_limit_reached');

  await submitLogin();

  expect(screen.getByText(/support@playlode.example/)).toBeOnTheScreen();
});

test('a rejected refresh token returns to Welcome with a message', async () => {
  const phone = await createSignedInPhone();
  revokeSignIn(phone);

  await launchApp(phone);

  expect(screen.getByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
});

test('a screen reader announces why the sign-in ended', async () => {
  const phone = await createSignedInPhone();
  revokeSignIn(phone);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await launchApp(phone);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You were signed out. Please sign in again.',
  );
});

test('an action that finds the sign-in revoked shows no server failure', async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);
  revokeSignIn(phone, 'POST /mining/start');

  await pressControl('Start mining');

  expect(screen.getByRole('alert')).toHaveTextContent(/^You were signed out/);
});
