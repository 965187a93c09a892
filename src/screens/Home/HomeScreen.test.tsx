import { screen } from '@testing-library/react-native';

import { createRefusal } from '../../../dev/memoryApi/routes';
import { buildTask, buildTaskList } from '../../../dev/memoryApi/tasks';
import {
  advanceTimers,
  applyChange,
  createSignedInPhone,
  launchApp,
  pressControl,
  relaunchApp,
  setAirplaneMode,
  setAppState,
} from '../../../test/testPhone';

async function launchWithBalance(xpBalance) {
  const phone = await createSignedInPhone();
  phone.api.home.user.xpBalance = xpBalance;
  await launchApp(phone);
  return phone;
}

test('a returning player sees the cached balance before any response', async () => {
  const phone = await launchWithBalance(3420);
  phone.api.handlers['GET /home'] = () => new Promise(() => {});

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

test('a first load that got a 5xx can be tried again', async () => {
  const phone = await createSignedInPhone();
  jest
    .spyOn(phone.api.handlers, 'GET /home')
    .mockReturnValueOnce(createRefusal(500, 'internal_error'));
  await launchApp(phone);

  await pressControl('Try again');

  expect(screen.getByLabelText('Balance: 0 XP')).toBeOnTheScreen();
});

test('a balance event updates the balance before the refetch', async () => {
  const phone = await launchWithBalance(0);
  phone.api.handlers['GET /home'] = () => new Promise(() => {});

  await applyChange(() =>
    phone.socket.emitEvent('balanceChanged', { xpBalance: 200, ticketBalance: 0 }),
  );

  expect(screen.getByLabelText('Balance: 200 XP')).toBeOnTheScreen();
});

test('a reconnected socket refetches what it missed', async () => {
  const phone = await launchWithBalance(0);
  phone.socket.emitEvent('disconnect');
  phone.api.home.user.xpBalance = 200;

  await applyChange(() => phone.socket.emitEvent('connect'));

  expect(screen.getByLabelText('Balance: 200 XP')).toBeOnTheScreen();
});

test('a rendering error shows the recovery screen', async () => {
  const phone = await createSignedInPhone();
  phone.api.home.streak = null;
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();

  await launchApp(phone);

  expect(screen.getByText('Something broke')).toBeOnTheScreen();
  errorSpy.mockRestore();
});

test('a response that caused a rendering error is not restored on the next launch', async () => {
  const phone = await createSignedInPhone();
  jest
    .spyOn(phone.api.handlers, 'GET /home')
    .mockReturnValueOnce({ ...phone.api.home, streak: null });
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  await launchApp(phone);

  await relaunchApp(phone);

  expect(screen.getByLabelText('Balance: 0 XP')).toBeOnTheScreen();
  errorSpy.mockRestore();
});

test('the disabled mining button has its reason beside it', async () => {
  const phone = await launchWithBalance(0);

  await setAirplaneMode(phone, true);

  expect(screen.getByText("Available when you're back online.")).toBeOnTheScreen();
});

test.each([
  ['background', 1],
  ['inactive', 0],
])('a return from the %s state sends %i requests', async (appState, expectedRequestCount) => {
  const phone = await launchWithBalance(0);
  await setAppState(appState);
  phone.api.requests.length = 0;

  await setAppState('active');

  expect(phone.api.requests).toHaveLength(expectedRequestCount);
});

test("a suspended player sees the next day's tasks after midnight", async () => {
  const phone = await createSignedInPhone();
  phone.api.home.user.status = 'suspended';
  await launchApp(phone);

  await applyChange(() => {
    phone.clock.advanceTime(12 * 3600);
    phone.api.home.tasks = buildTaskList(phone.clock, [buildTask({ date: '2027-01-07' })]);
  });
  await advanceTimers();

  expect(screen.getByText('Share your code')).toBeOnTheScreen();
});

test('an action that finds the sign-in revoked shows no server failure', async () => {
  const phone = await launchWithBalance(0);
  phone.api.handlers['POST /mining/start'] = () => createRefusal(401, 'token_invalid');
  phone.api.handlers['POST /auth/refresh'] = () => createRefusal(401, 'token_invalid');

  await pressControl('Start mining');

  expect(screen.getByRole('alert')).toHaveTextContent(/^You were signed out/);
});
