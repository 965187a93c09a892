import type { PlayerDetail } from '../../src/store/api/generatedApi';

export function buildPlayer(overrides: Partial<PlayerDetail> = {}): PlayerDetail {
  return {
    id: 'user-2',
    displayName: 'Amara',
    email: 'amara@example.com',
    avatarKey: 'avatar-02',
    role: 'player',
    status: 'active',
    xpBalance: 3420,
    ticketBalance: 12,
    referralCode: 'K7QD92MX',
    suspensionReason: null,
    createdAt: '2027-01-06T09:00:00Z',
    erasesAt: null,
    referrer: null,
    referrals: { friendCount: 0, xpEarned: 0, ownProgressXp: null },
    maxAdjustmentAmount: 1_000_000,
    ...overrides,
  };
}
