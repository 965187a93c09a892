import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { pressControl } from '../../../test/appSteps';
import {
  EMAIL,
  enterCode,
  fillAllRegistrationSteps,
  fillRegistration,
  launchAsGuest,
  PASSWORD,
  submitRegistration,
} from '../../../test/guestSteps';

const SESSION_ROUTE = 'POST /auth/session';
const NAME_CHECK_ROUTE = 'POST /auth/display-name/check';

test('the last step sends the input of every step', async () => {
  const phone = await launchAsGuest();
  await fillAllRegistrationSteps();
  await pressControl('Winking pink gem', 'radio');

  await pressControl('Start earning');

  expect(phone.api.listRequests(SESSION_ROUTE)[0].body).toEqual({
    email: EMAIL,
    password: PASSWORD,
    deviceId: 'test-device',
    registration: {
      verificationToken: 'token-123456',
      displayName: 'NovaRider',
      avatarKey: 'avatar-04',
      referralCode: null,
      termsAccepted: true,
    },
  });
});

test('registration needs consent', async () => {
  await launchAsGuest();
  await fillRegistration();

  await pressControl('Send my code');

  expect(screen.getByRole('alert')).toHaveTextContent('Tick the box to create an account.');
});

test('an address that the server refuses is shown beside its field', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers['POST /auth/codes'] = () => createErrorResponse(422, 'validation_failed');

  await submitRegistration();

  expect(screen.getByRole('alert')).toHaveTextContent(/That address can't receive e-mail/);
});

test.each([
  ['Terms of use', /One phone can hold 3 accounts/],
  ['Privacy notice', /After 28 days we erase/],
])('a guest can read "%s"', async (title, expectedText) => {
  await launchAsGuest();
  await pressControl('Create free account');

  await pressControl(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['free', () => ({ isAvailable: true }), 'Available'],
  ['taken', () => ({ isAvailable: false }), 'That name is taken.'],
  ['reserved', () => createErrorResponse(422, 'validation_failed'), /That name isn't allowed/],
])('a %s name is reported while typing', async (_state, handleCheck, expectedText) => {
  const phone = await launchAsGuest();
  phone.api.handlers[NAME_CHECK_ROUTE] = handleCheck;

  await fillAllRegistrationSteps();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an expired verification is renewed without losing input', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[SESSION_ROUTE] = () => createErrorResponse(422, 'verification_expired');
  await fillAllRegistrationSteps();
  await pressControl('Start earning');

  await pressControl('Get a new code');
  await enterCode('654321');
  await pressControl('Start earning');

  expect(phone.api.listRequests(SESSION_ROUTE)[1].body).toMatchObject({
    password: PASSWORD,
    registration: { displayName: 'NovaRider', verificationToken: 'token-654321' },
  });
});

test('the password is not written to storage', async () => {
  const phone = await launchAsGuest();
  const setString = jest.spyOn(phone.services.keyValueStore, 'setString');
  await fillAllRegistrationSteps();

  await pressControl('Start earning');

  expect(setString).toHaveBeenCalled();
  expect(JSON.stringify(setString.mock.calls)).not.toContain(PASSWORD);
});
