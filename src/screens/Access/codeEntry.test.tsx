import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { advanceClock, pressControl } from '../../../test/appSteps';
import { enterCode, launchAsGuest, submitRegistration } from '../../../test/guestSteps';

const CODES_ROUTE = 'POST /auth/codes';
const VERIFY_ROUTE = 'POST /auth/codes/verify';

test('a code pasted with spaces is submitted as six digits', async () => {
  const phone = await launchAsGuest();
  await submitRegistration();

  await enterCode(' 123 456 ');

  expect(phone.api.listRequests(VERIFY_ROUTE)[0].body.code).toBe('123456');
});

test.each([
  ['code_incorrect', /That code isn't right/],
  ['code_expired', /That code has expired/],
] as const)('%s is shown beside the field', async (errorCode, expectedMessage) => {
  const phone = await launchAsGuest();
  phone.api.handlers[VERIFY_ROUTE] = () => createErrorResponse(422, errorCode);
  await submitRegistration();

  await enterCode();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a 5xx keeps the code', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[VERIFY_ROUTE] = () => createErrorResponse(500, 'internal_error');
  await submitRegistration();

  await enterCode('123456');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
});

test('the resend timer counts time spent outside the app', async () => {
  const phone = await launchAsGuest();
  await submitRegistration();

  await advanceClock(phone, 45);

  expect(screen.getByText('You can ask for a new code in 0:15')).toBeOnTheScreen();
});

test('a resend restarts the timer', async () => {
  const phone = await launchAsGuest();
  await submitRegistration();
  await advanceClock(phone, 60);

  await pressControl('Send a new code');

  expect(screen.getByText('You can ask for a new code in 1:00')).toBeOnTheScreen();
});

test('a first request that comes too soon still opens code entry', async () => {
  const phone = await launchAsGuest();
  phone.api.handlers[CODES_ROUTE] = () => createErrorResponse(429, 'code_resend_too_soon');

  await submitRegistration();

  expect(screen.getByLabelText('Six-digit code')).toBeOnTheScreen();
});
