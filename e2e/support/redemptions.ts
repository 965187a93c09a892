import type { RedemptionSummary, Reward, RewardInput } from '../../src/store/api/generatedApi';
import { openConsole } from './console';
import { callApi, createReturningUser, type TestUser } from './devServer';
import type { Phone } from './Phone';

/** Reuses a listed item with the same fields, so that repeated runs add no duplicates. */
export async function findOrCreateReward(fields: RewardInput): Promise<Reward> {
  const operator = await createReturningUser({ role: 'operator' });
  const { items } = await callApi(operator, 'GET /catalogue');
  const listedItem = items.find((item: Record<string, unknown>) =>
    Object.entries(fields).every(([name, value]) => item[name] === value),
  );
  return listedItem ?? callApi(operator, 'POST /operator/catalogue', fields);
}

export function requestReward(
  player: TestUser,
  reward: Reward,
  destination = player.email,
): Promise<RedemptionSummary> {
  return callApi(player, 'POST /redemptions', {
    itemId: reward.id,
    destination,
    expectedXpCost: reward.xpCost,
  });
}

export async function requestGiftCard(player: TestUser) {
  const reward = await findOrCreateReward({
    type: 'giftCard',
    name: 'Gift card',
    valueCents: 500,
    currency: 'USD',
    xpCost: 5000,
  });
  return requestReward(player, reward);
}

export async function openWallet(phone: Phone, player: TestUser) {
  await phone.launchAs(player);
  await phone.getTab('Wallet').click();
}

export async function openRedemptionQueue(phone: Phone, operator: TestUser) {
  await openConsole(phone, operator);
  await phone.getButton(/Redemptions/).click();
}

export async function searchQueue(phone: Phone, text: string) {
  await phone.getButton('Search').click();
  const searchResponse = phone.page.waitForResponse(/\/operator\/redemptions\?.*search=/);
  await phone.getLabelled('Player or destination').fill(text);
  await searchResponse;
}
