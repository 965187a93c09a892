import { api } from './api/cacheTags';
import { limitPages, MAX_REFETCHED_PAGE_COUNT } from './api/pagination';
import { getQueryRequest, QUERY_PENDING_TYPE } from './api/queryActions';
import type { StartListening } from './rootReducer';

/** Drops a long list's later pages when its refetch starts, because every cached page is refetched. */
export function listenForListRefetch(startListening: StartListening): void {
  startListening({
    type: QUERY_PENDING_TYPE,
    effect: (action, { dispatch }) => {
      const { endpointName, originalArgs, direction } = getQueryRequest(action);
      if (direction === undefined) {
        // The types of updateQueryData require an endpoint that is known at compile time.
        dispatch(
          api.util.updateQueryData(
            endpointName as never,
            originalArgs as never,
            data => limitPages(data, MAX_REFETCHED_PAGE_COUNT) as never,
          ),
        );
      }
    },
  });
}
