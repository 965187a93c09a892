/**
 * By default a query provides, and a mutation invalidates, the tag of its server feature. This file
 * declares the mutations whose effect reaches other features.
 */
import { type addTagTypes, generatedApi, type Home } from './generatedApi';

export type CacheTag = (typeof addTagTypes)[number];

/** Everything that shows a balance or is derived from the ledger. */
export const BALANCE_TAGS = ['home', 'ledger'] as const;

/** The inbox, and its unread count on Home. */
export const INBOX_TAGS = ['home', 'notifications'] as const;

/** Everything in the console that shows a player's name, status or balance. */
const PLAYER_TAGS = ['players', 'redemptions', 'support'] as const;

/** Shows a known change on Home before the refetch has confirmed it. */
export function updateHome(changeHome: (home: Home) => void) {
  return generatedApi.util.updateQueryData('getHome', undefined, changeHome);
}

export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    // The queue retries during an outage, so only a success refetches.
    submitGameSession: {
      invalidatesTags: receipt => (receipt ? [...BALANCE_TAGS, 'games', 'tasks'] : []),
    },
    getDashboard: { providesTags: ['console', 'redemptions', 'support'] },
    suspendPlayer: { invalidatesTags: PLAYER_TAGS },
    restorePlayer: { invalidatesTags: PLAYER_TAGS },
    renamePlayer: { invalidatesTags: PLAYER_TAGS },
    adjustBalance: { invalidatesTags: PLAYER_TAGS },
    renameTeam: { invalidatesTags: ['players', 'support', 'arenas'] },
    claimStreak: { invalidatesTags: BALANCE_TAGS },
    markNotificationRead: { invalidatesTags: INBOX_TAGS },
    markInboxRead: { invalidatesTags: INBOX_TAGS },
    getXpChart: { providesTags: ['ledger'] },
    pinGoal: { invalidatesTags: ['home'] },
    checkDestination: { invalidatesTags: [] },
    createRedemption: { invalidatesTags: [...BALANCE_TAGS, 'redemptions'] },
    cancelRedemption: { invalidatesTags: [...BALANCE_TAGS, 'redemptions'] },
    claimWeeklyReward: { invalidatesTags: [...BALANCE_TAGS, 'arenas'] },
    grabDrop: { invalidatesTags: [...BALANCE_TAGS, 'drops'] },
    enterDraw: { invalidatesTags: [...BALANCE_TAGS, 'draws'] },
    claimTask: { invalidatesTags: BALANCE_TAGS },
    reportShare: { invalidatesTags: ['home'] },
    updateAccount: { invalidatesTags: ['home'] },
    claimMining: { invalidatesTags: BALANCE_TAGS },
    startMining: { invalidatesTags: ['home'] },
  },
});
