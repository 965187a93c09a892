import { screen } from '@testing-library/react-native';

import { buildRedemption, buildReward } from '../dev/memoryApi/redemptions';
import type { Catalogue, XpChart } from '../src/store/api/generatedApi';
import { launchApp, pressControl } from './appSteps';
import { createSignedInPhone, type TestPhone } from './testPhone';

/** A signed-in phone whose API has a catalogue of one item. A test can change `catalogue`. */
export async function createWalletPhone({ xpBalance = 6000, reward = buildReward() } = {}) {
  const phone = await createSignedInPhone();
  const catalogue: Catalogue = { items: [reward], minimumXpCost: 5000, pendingRedemption: null };
  const chart: XpChart = {
    days: [
      { date: '2027-01-05', xpGained: 120 },
      { date: '2027-01-06', xpGained: 80 },
    ],
  };
  phone.api.home.user.xpBalance = xpBalance;
  phone.api.handlers['GET /catalogue'] = () => catalogue;
  phone.api.handlers['GET /xp-chart'] = () => chart;
  phone.api.handlers['POST /redemptions/destination/check'] = ({ body }) => body;
  phone.api.handlers['POST /redemptions'] = () => buildRedemption();
  return { ...phone, catalogue };
}

export async function openWallet(phone: TestPhone, section = 'Rewards') {
  await launchApp(phone);
  await pressControl('Wallet', 'tab');
  await pressControl(section, 'tab');
}

export function getRedeemButton() {
  return screen.getByRole('button', { name: /^Redeem \$5 gift card/ });
}
