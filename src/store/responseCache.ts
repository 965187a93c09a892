/** Keeps each user's last responses on disk, to show them first on launch and while offline. */
import { QueryStatus } from '@reduxjs/toolkit/query';

import type { KeyValueStore } from '../services/types';
import { restoreCachedQueries } from './api/apiClient';
import { api } from './api/cacheTags';
import type { StartListening, StoreThunk } from './rootReducer';
import { setClockOffset } from './slices/serverClockSlice';
import { selectUserId } from './slices/sessionSlice';

const RESPONSE_KEY_PREFIX = 'response:';
const CLOCK_OFFSET_KEY = 'serverClockOffsetMs';

/** Never list an operator's endpoint, or one that returns a fulfilment reference. */
const PERSISTED_ENDPOINTS = [
  'getHome',
  'getServiceInfo',
  'getReferralSummary',
  'friendPages',
  'inboxPages',
  'ledgerPages',
  'getCatalogue',
  'getXpChart',
  'redemptionPages',
  'listGames',
  'listArenas',
  'listLeaderboardWeeks',
  'getPlayerLeaderboard',
  'listDraws',
  'listDrops',
  'pastDrawPages',
  'getLifetimeFigures',
  'getTicket',
  'ticketMessagePages',
  'ticketPages',
];

interface QueryFulfilledMeta {
  arg: { endpointName: string; queryCacheKey: string };
}

export function listenForResponses(startListening: StartListening): void {
  startListening({
    type: `${api.reducerPath}/executeQuery/fulfilled`,
    effect: (action, { getState, extra: { keyValueStore } }) => {
      const { endpointName, queryCacheKey } = (action as unknown as { meta: QueryFulfilledMeta })
        .meta.arg;
      const userId = selectUserId(getState());
      const query = getState().api.queries[queryCacheKey];
      if (
        userId &&
        query?.status === QueryStatus.fulfilled &&
        PERSISTED_ENDPOINTS.includes(endpointName)
      ) {
        keyValueStore.setString(getUserPrefix(userId) + queryCacheKey, JSON.stringify(query));
      }
    },
  });

  startListening({
    matcher: api.endpoints.getHome.matchFulfilled,
    effect: ({ payload: home }, { dispatch, extra: { clock, keyValueStore } }) => {
      const offsetMs = Date.parse(home.serverTime) - clock.getEpochMs();
      dispatch(setClockOffset(offsetMs));
      keyValueStore.setString(CLOCK_OFFSET_KEY, String(offsetMs));
    },
  });
}

export function restoreResponses(userId: string): StoreThunk<void> {
  return (dispatch, _getState, { keyValueStore }) => {
    const prefix = getUserPrefix(userId);
    const queryEntries = listKeys(keyValueStore, prefix).map(key => [
      key.slice(prefix.length),
      JSON.parse(keyValueStore.getString(key) ?? 'null'),
    ]);
    dispatch(restoreCachedQueries(Object.fromEntries(queryEntries)));
    dispatch(setClockOffset(Number(keyValueStore.getString(CLOCK_OFFSET_KEY) ?? 0)));
  };
}

export function clearResponses(keyValueStore: KeyValueStore): void {
  listKeys(keyValueStore, RESPONSE_KEY_PREFIX).forEach(key => keyValueStore.removeKey(key));
}

function getUserPrefix(userId: string): string {
  return `${RESPONSE_KEY_PREFIX}${userId}:`;
}

function listKeys(keyValueStore: KeyValueStore, prefix: string): string[] {
  return keyValueStore.getAllKeys().filter(key => key.startsWith(prefix));
}
