import type { Reward } from '../../../src/store/api/generatedApi';
import { callApi, createReturningUser, type TestUser } from '../../support/devServer';
import { requestReward } from '../../support/redemptions';

const AVATAR_COUNT = 12;

function selectAvatarKey(displayName: string) {
  const checksum = Buffer.from(displayName).reduce((sum, byte) => sum + byte, 0);
  return `avatar-${String((checksum % AVATAR_COUNT) + 1).padStart(2, '0')}`;
}

/** `attributes` overrides the body of `POST /dev/users`. */
export function createPlayer(displayName = 'NovaRider', attributes: object = {}) {
  return createReturningUser({
    displayName,
    email: `${displayName.toLowerCase()}@example.com`,
    avatarKey: selectAvatarKey(displayName),
    xpBalance: 3420,
    ticketBalance: 12,
    ...attributes,
  });
}

export function createOperator(displayName = 'Keeper') {
  return createPlayer(displayName, { role: 'operator', xpBalance: 0, ticketBalance: 0 });
}

/** Requests the catalogue's first reward of `type`. */
export async function redeemReward(player: TestUser, type: Reward['type'], destination?: string) {
  const { items } = await callApi(player, 'GET /catalogue');
  const reward = items.find((item: Reward) => item.type === type);
  return requestReward(player, reward, destination);
}
