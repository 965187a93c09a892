/** Keeps each user's last responses on disk, to show them first on launch and while offline. */
import { QueryStatus } from '@reduxjs/toolkit/query';

import type { Device, KeyValueStore } from '../services/types';
import { restoreCachedQueries } from './api/apiClient';
import { api } from './api/cacheTags';
import { limitPages } from './api/pagination';
import { getQueryRequest, QUERY_FULFILLED_TYPE } from './api/queryActions';
import type { StartListening, StoreThunk } from './rootReducer';
import { selectUserId } from './slices/sessionSlice';

export const MAX_RESPONSE_COUNT = 60;
const RESPONSE_KEY_PREFIX = 'response:';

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

export function listenForResponses(startListening: StartListening): void {
  startListening({
    type: QUERY_FULFILLED_TYPE,
    effect: (action, { getState, extra: { device, keyValueStore } }) => {
      const { endpointName, queryCacheKey } = getQueryRequest(action);
      const userId = selectUserId(getState());
      const query = getState().api.queries[queryCacheKey];
      if (
        userId &&
        query?.status === QueryStatus.fulfilled &&
        PERSISTED_ENDPOINTS.includes(endpointName)
      ) {
        const queryJson = JSON.stringify({ ...query, data: limitPages(query.data, 1) });
        keyValueStore.setString(getUserPrefix(userId, device) + queryCacheKey, queryJson);
      }
    },
  });
}

/** Loads the user's newest responses, and removes every other response from the disk. */
export function restoreResponses(userId: string): StoreThunk<void> {
  return (dispatch, _getState, { device, keyValueStore }) => {
    const prefix = getUserPrefix(userId, device);
    const responses = listKeys(keyValueStore, prefix)
      .map(key => ({ key, query: JSON.parse(keyValueStore.getString(key) ?? '{}') }))
      .sort((first, second) => second.query.fulfilledTimeStamp - first.query.fulfilledTimeStamp)
      .slice(0, MAX_RESPONSE_COUNT);
    listKeys(keyValueStore, RESPONSE_KEY_PREFIX)
      .filter(key => !responses.some(response => response.key === key))
      .forEach(key => keyValueStore.removeKey(key));

    const queryEntries = responses.map(({ key, query }) => [key.slice(prefix.length), query]);
    dispatch(restoreCachedQueries(Object.fromEntries(queryEntries)));
  };
}

/** Empties the cache, on disk and in memory. */
export function clearResponses(): StoreThunk<void> {
  return (dispatch, _getState, { keyValueStore }) => {
    listKeys(keyValueStore, RESPONSE_KEY_PREFIX).forEach(key => keyValueStore.removeKey(key));
    dispatch(api.util.resetApiState());
  };
}

/** Contains the app's version, because an update can require fields that older responses lack. */
function getUserPrefix(userId: string, device: Device): string {
  return `${RESPONSE_KEY_PREFIX}${device.getAppVersion()}:${userId}:`;
}

function listKeys(keyValueStore: KeyValueStore, prefix: string): string[] {
  return keyValueStore.getAllKeys().filter(key => key.startsWith(prefix));
}
