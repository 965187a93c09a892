import { screen } from '@testing-library/react-native';

import { buildRedemption } from '../../../dev/memoryApi/redemptions';
import { createWalletPhone, getRedeemButton, openWallet } from '../../../test/walletSteps';

test('the chart names the XP of each day', async () => {
  await openWallet(await createWalletPhone());

  expect(screen.getByLabelText('Tuesday 120 XP, Wednesday 80 XP')).toBeOnTheScreen();
});

describe('an unaffordable reward', () => {
  beforeEach(async () => {
    await openWallet(await createWalletPhone({ xpBalance: 4900 }));
  });

  test('is disabled', () => {
    expect(getRedeemButton()).toBeDisabled();
  });

  test('shows the missing XP', () => {
    expect(getRedeemButton()).toHaveTextContent('100 XP to go');
  });
});

test('a reward that costs the whole balance can be redeemed', async () => {
  await openWallet(await createWalletPhone({ xpBalance: 5000 }));

  expect(getRedeemButton()).toBeEnabled();
});

describe('with a pending request', () => {
  beforeEach(async () => {
    const phone = await createWalletPhone();
    phone.catalogue.pendingRedemption = buildRedemption();
    await openWallet(phone);
  });

  test('redeeming is disabled', () => {
    expect(getRedeemButton()).toBeDisabled();
  });

  test('the reason is shown', () => {
    expect(screen.getByText(/once we've reviewed your \$5 gift card/)).toBeOnTheScreen();
  });
});

test('an offline launch shows the cached rewards, disabled', async () => {
  const phone = await createWalletPhone();
  await openWallet(phone);
  screen.unmount();
  phone.network.setAirplaneMode(true);

  await openWallet(phone);

  expect(getRedeemButton()).toBeDisabled();
});
