import {
  type AuditPage,
  generatedApi,
  type LedgerPage,
  type PlayerDevicePage,
  type PlayerTeamPage,
  type RedemptionPage,
  type ReferredFriendPage,
  type StatusChangePage,
  type TicketPage,
} from './generatedApi';
import { CURSOR_PAGINATION, type PageParameters } from './pagination';

export const {
  useAuditPagesInfiniteQuery,
  usePlayerDevicePagesInfiniteQuery,
  usePlayerLedgerPagesInfiniteQuery,
  usePlayerRedemptionPagesInfiniteQuery,
  usePlayerReferralPagesInfiniteQuery,
  usePlayerStatusChangePagesInfiniteQuery,
  usePlayerTeamPagesInfiniteQuery,
  usePlayerTicketPagesInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: build => {
    /** The query's argument is the player's id. */
    function definePlayerList<Page extends { nextCursor: string | null }>(listPath: string) {
      return build.infiniteQuery<Page, string, PageParameters>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: `/operator/players/${queryArg}/${listPath}`,
          params: pageParam,
        }),
        providesTags: ['players'],
      });
    }

    return {
      auditPages: build.infiniteQuery<AuditPage, void, PageParameters>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({ url: '/operator/audit-log', params: pageParam }),
        providesTags: ['console'],
      }),
      playerDevicePages: definePlayerList<PlayerDevicePage>('devices'),
      playerLedgerPages: definePlayerList<LedgerPage>('ledger'),
      playerRedemptionPages: definePlayerList<RedemptionPage>('redemptions'),
      playerReferralPages: definePlayerList<ReferredFriendPage>('referrals'),
      playerStatusChangePages: definePlayerList<StatusChangePage>('status-changes'),
      playerTeamPages: definePlayerList<PlayerTeamPage>('teams'),
      playerTicketPages: definePlayerList<TicketPage>('tickets'),
    };
  },
});
