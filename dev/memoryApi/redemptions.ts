import type { RedemptionReview, Reward } from '../../src/store/api/generatedApi';

export function buildReward(overrides: Partial<Reward> = {}): Reward {
  return {
    id: 'item-1',
    type: 'giftCard',
    name: 'Gift card',
    valueCents: 500,
    currency: 'USD',
    xpCost: 5000,
    active: true,
    ...overrides,
  };
}

/** The operator's view, which contains every field of the player's. */
export function buildRedemption(overrides: Partial<RedemptionReview> = {}): RedemptionReview {
  return {
    ...buildReward(),
    id: 'redemption-1',
    userId: 'user-2',
    itemId: 'item-1',
    destination: 'amara@example.com',
    state: 'pending',
    reason: null,
    fulfilmentReference: null,
    createdAt: '2027-01-05T17:00:00Z',
    approvedAt: null,
    closedAt: null,
    updatedAt: '2027-01-05T17:00:00Z',
    player: {
      displayName: 'Amara',
      avatarKey: 'avatar-02',
      status: 'active',
      xpBalance: 1000,
      createdAt: '2026-11-01T09:00:00Z',
    },
    operatorId: null,
    operatorName: null,
    earlierPaidCount: 0,
    riskFlags: [],
    xpBySource: [{ source: 'game', xp: 6000 }],
    ...overrides,
  };
}
