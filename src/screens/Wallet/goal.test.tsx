import { screen } from '@testing-library/react-native';

import { buildReward } from '../../../dev/memoryApi/redemptions';
import { createPendingResponse } from '../../../dev/memoryApi/routes';
import { launchApp, pressControl } from '../../../test/appSteps';
import { createWalletPhone, getRedeemButton, openWallet } from '../../../test/walletSteps';

async function launchWithGoal(xpBalance, xpPerDay) {
  const phone = await createWalletPhone({ xpBalance });
  phone.api.home.goal = { ...buildReward(), xpPerDay };
  await launchApp(phone);
}

test('a pinned reward is marked as the goal', async () => {
  const phone = await createWalletPhone();
  phone.api.handlers['PUT /goal'] = ({ body }) => {
    phone.api.home.goal = { ...buildReward({ id: body.itemId }), xpPerDay: null };
    return phone.api.home.goal;
  };
  await openWallet(phone);

  await pressControl('Goal: $5 gift card', 'radio');

  expect(screen.getByRole('radio', { name: 'Goal: $5 gift card' })).toBeChecked();
});

test('a pin is busy until the server responds', async () => {
  const phone = await createWalletPhone();
  phone.api.handlers['PUT /goal'] = createPendingResponse;
  await openWallet(phone);

  await pressControl('Goal: $5 gift card', 'radio');

  expect(screen.getByRole('radio', { name: 'Goal: $5 gift card' })).toBeBusy();
});

test("Home shows the days to the goal at the player's pace", async () => {
  await launchWithGoal(3420, 400);

  expect(
    screen.getByText('1,580 XP to your $5 gift card · about 4 days at your pace'),
  ).toBeOnTheScreen();
});

test('Home shows no estimate without a pace', async () => {
  await launchWithGoal(10, null);

  expect(screen.getByText('4,990 XP to your $5 gift card')).toBeOnTheScreen();
});

test('a reached goal leads from Home to the rewards', async () => {
  await launchWithGoal(5000, 400);

  await pressControl(/You have enough for your \$5 gift card/);

  expect(getRedeemButton()).toBeEnabled();
});
