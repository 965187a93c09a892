import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';
import type { LifetimeFigures } from '../../store/api/generatedApi';

test('collected XP adds up related sources', async () => {
  const phone = await createSignedInPhone();
  phone.api.handlers['GET /me/figures'] = (): LifetimeFigures => ({
    sourceTotals: [
      { source: 'draw', xpAmount: 2500 },
      { source: 'drop', xpAmount: 25 },
    ],
    playedSeconds: 0,
    friendCount: 0,
    paidRedemptionCount: 0,
  });
  await launchApp(phone);

  await pressControl('Profile');

  expect(screen.getByText('Prizes 2,525')).toBeOnTheScreen();
});

test('the earning guide groups ranks with the same reward', async () => {
  await launchApp(await createSignedInPhone());
  await pressControl('Profile');

  await pressControl('How earning works');

  expect(screen.getByText('Ranks 4 to 10')).toBeOnTheScreen();
});

test('sign-out removes the tokens', async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);
  await pressControl('Profile');
  await pressControl('Sign out');

  await pressControl('Yes, sign out');

  expect(await phone.tokenStore.readTokens()).toBeNull();
});

test('cancelling the sign-out closes its sheet', async () => {
  await launchApp(await createSignedInPhone());
  await pressControl('Profile');
  await pressControl('Sign out');

  await pressControl('Stay signed in');

  expect(screen.queryByText('Sign out?')).toBeNull();
});

test('an operator opens the console', async () => {
  const phone = await createSignedInPhone();
  phone.api.home.user.role = 'operator';
  await launchApp(phone);
  await pressControl('Profile');

  await pressControl('Operator console');

  expect(screen.getByRole('heading', { name: 'Console' })).toBeOnTheScreen();
});
