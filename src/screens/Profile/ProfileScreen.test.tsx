import { screen } from '@testing-library/react-native';

import { createSignedInPhone, launchApp, pressControl } from '../../../test/testPhone';
import type { LifetimeFigures } from '../../store/api/generatedApi';

async function launchSuspended() {
  const phone = await createSignedInPhone();
  phone.api.home.user.status = 'suspended';
  phone.api.home.user.suspensionReason = 'Automated play';
  await launchApp(phone);
}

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

test('Home shows the reason for a suspension', async () => {
  await launchSuspended();

  expect(screen.getByText('Automated play')).toBeOnTheScreen();
});

test('an appeal from Profile starts a ticket about the suspension', async () => {
  await launchSuspended();
  await pressControl('Profile');

  await pressControl('Appeal');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue(/suspension/i);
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
