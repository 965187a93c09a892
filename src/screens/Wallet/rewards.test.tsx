import { screen } from '@testing-library/react-native';

import { buildRedemption, buildReward } from '../../../test/redemptionFixtures';
import { launchApp, pressControl } from '../../../test/testPhone';
import { createWalletPhone, openWallet } from '../../../test/walletPhone';

function getRedeemButton() {
  return screen.getByRole('button', { name: /^Redeem \$5 gift card/ });
}

async function launchWithGoal(xpBalance, xpPerDay) {
  const phone = await createWalletPhone({ xpBalance });
  phone.api.home.goal = { ...buildReward(), xpPerDay };
  await launchApp(phone);
}

test('the chart names the XP of each day', async () => {
  await openWallet(await createWalletPhone());

  expect(screen.getByLabelText('Tuesday 120 XP, Wednesday 80 XP')).toBeOnTheScreen();
});

test('an unaffordable reward is disabled and shows the missing XP', async () => {
  await openWallet(await createWalletPhone({ xpBalance: 4900 }));

  expect(getRedeemButton()).toBeDisabled();
  expect(getRedeemButton()).toHaveTextContent('100 XP to go');
});

test('a reward that costs the whole balance can be redeemed', async () => {
  await openWallet(await createWalletPhone({ xpBalance: 5000 }));

  expect(getRedeemButton()).toBeEnabled();
});

test('a pending request disables redeeming and says why', async () => {
  const phone = await createWalletPhone();
  phone.catalogue.pendingRedemption = buildRedemption();

  await openWallet(phone);

  expect(getRedeemButton()).toBeDisabled();
  expect(screen.getByText(/once we've reviewed your \$5 gift card/)).toBeOnTheScreen();
});

test('an offline launch shows the cached rewards, disabled', async () => {
  const phone = await createWalletPhone();
  await openWallet(phone);
  screen.unmount();
  phone.network.setAirplaneMode(true);

  await openWallet(phone);

  expect(getRedeemButton()).toBeDisabled();
});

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
