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
import { definePagedQuery } from './pagination';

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
  endpoints: build => ({
    auditPages: definePagedQuery<AuditPage>(build, {
      query: () => ({ url: '/operator/audit-log' }),
      tag: 'console',
    }),
    playerDevicePages: definePagedQuery<PlayerDevicePage, string>(build, {
      query: playerId => ({ url: `/operator/players/${playerId}/devices` }),
      tag: 'players',
    }),
    playerLedgerPages: definePagedQuery<LedgerPage, string>(build, {
      query: playerId => ({ url: `/operator/players/${playerId}/ledger` }),
      tag: 'players',
    }),
    playerRedemptionPages: definePagedQuery<RedemptionPage, string>(build, {
      query: playerId => ({ url: `/operator/players/${playerId}/redemptions` }),
      tag: 'players',
    }),
    playerReferralPages: definePagedQuery<ReferredFriendPage, string>(build, {
      query: playerId => ({ url: `/operator/players/${playerId}/referrals` }),
      tag: 'players',
    }),
    playerStatusChangePages: definePagedQuery<StatusChangePage, string>(build, {
      query: playerId => ({ url: `/operator/players/${playerId}/status-changes` }),
      tag: 'players',
    }),
    playerTeamPages: definePagedQuery<PlayerTeamPage, string>(build, {
      query: playerId => ({ url: `/operator/players/${playerId}/teams` }),
      tag: 'players',
    }),
    playerTicketPages: definePagedQuery<TicketPage, string>(build, {
      query: playerId => ({ url: `/operator/players/${playerId}/tickets` }),
      tag: 'players',
    }),
  }),
});
