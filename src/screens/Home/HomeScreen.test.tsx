import { screen } from '@testing-library/react-native';

import { createRefusal } from '../../../dev/memoryApi/routes';
import {
  applyChange,
  createSignedInPhone,
  launchApp,
  pressControl,
  relaunchApp,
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
  await applyChange(() => phone.network.setAirplaneMode(true));
  jest.setSystemTime(Date.now() + 12 * 60_000);

  await relaunchApp(phone);

  expect(screen.getByText('Last updated 12 min ago')).toBeOnTheScreen();
});

test('earning is disabled offline', async () => {
  const phone = await launchWithBalance(0);

  await applyChange(() => phone.network.setAirplaneMode(true));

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
