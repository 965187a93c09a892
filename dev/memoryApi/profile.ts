import type { LifetimeFigures, ServiceInfo } from '../../src/store/api/generatedApi';
import type { RouteHandlers } from './routes';

export const PROFILE_HANDLERS: RouteHandlers = {
  'GET /me/figures': (): LifetimeFigures => ({
    sourceTotals: [],
    playedSeconds: 0,
    friendCount: 0,
    paidRedemptionCount: 0,
  }),
  'GET /service-info': (): ServiceInfo => ({
    supportEmail: 'support@playlode.example',
    sponsorName: 'Playlode',
    codeResendSeconds: 60,
    maxAccountsPerDevice: 3,
    erasureDelayDays: 28,
    earningRules: {
      streakStepXp: 10,
      streakMaxXp: 100,
      miningRatePerHour: 10,
      miningDurationSeconds: 8 * 3600,
      miningRunXp: 80,
      gameMinSeconds: 60,
      gameMaxSeconds: 3600,
      taskGraceDays: 2,
      weeklyRankRewardsXp: [500, 300, 200, 100, 100, 100, 100, 100, 100, 100],
      weeklyTeamRewardXp: 100,
      weeklyClaimDays: 14,
      referralThresholdXp: 100,
      referralBonusXp: 200,
      referralPerkPercent: 5,
      redemptionMinimumXp: 5000,
    },
  }),
};
