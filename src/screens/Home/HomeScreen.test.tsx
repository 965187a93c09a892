import { screen } from '@testing-library/react-native';

import { createErrorResponse, createPendingResponse } from '../../../dev/memoryApi/routes';
import { launchApp, pressControl, relaunchApp, setAirplaneMode } from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';

async function launchWithBalance(xpBalance) {
  const phone = await createSignedInPhone();
  phone.api.home.user.xpBalance = xpBalance;
  await launchApp(phone);
  return phone;
}

test('a returning player sees the cached balance before any response', async () => {
  const phone = await launchWithBalance(3420);
  phone.api.handlers['GET /home'] = createPendingResponse;

  await relaunchApp(phone);

  expect(screen.getByLabelText('Balance: 3,420 XP')).toBeOnTheScreen();
});

test('a launch needs one request', async () => {
  const phone = await launchWithBalance(3420);
  const fetchSpy = jest.spyOn(phone.services, 'fetch');

  await relaunchApp(phone);

  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test('an offline launch shows the age of the cached data', async () => {
  const phone = await launchWithBalance(3420);
  await setAirplaneMode(phone, true);
  jest.setSystemTime(Date.now() + 12 * 60_000);

  await relaunchApp(phone);

  expect(screen.getByText('Last updated 12 min ago')).toBeOnTheScreen();
});

test('earning is disabled offline', async () => {
  const phone = await launchWithBalance(0);

  await setAirplaneMode(phone, true);

  expect(screen.getByRole('button', { name: 'Start mining' })).toBeDisabled();
});

test('the disabled mining button has its reason beside it', async () => {
  const phone = await launchWithBalance(0);

  await setAirplaneMode(phone, true);

  expect(screen.getByText("Available when you're back online.")).toBeOnTheScreen();
});

test('a first load that got a 5xx can be tried again', async () => {
  const phone = await createSignedInPhone();
  jest
    .spyOn(phone.api.handlers, 'GET /home')
    .mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
  await launchApp(phone);

  await pressControl('Try again');

  expect(screen.getByLabelText('Balance: 0 XP')).toBeOnTheScreen();
});

describe('a response that causes a rendering error', () => {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => consoleError.mockRestore());

  test('shows the recovery screen', async () => {
    const phone = await createSignedInPhone();
    phone.api.home.streak = null;

    await launchApp(phone);

    expect(screen.getByText('Something broke')).toBeOnTheScreen();
  });

  test('is not restored on the next launch', async () => {
    const phone = await createSignedInPhone();
    jest
      .spyOn(phone.api.handlers, 'GET /home')
      .mockReturnValueOnce({ ...phone.api.home, streak: null });
    await launchApp(phone);

    await relaunchApp(phone);

    expect(screen.getByLabelText('Balance: 0 XP')).toBeOnTheScreen();
  });
});
