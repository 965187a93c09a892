import { useStoreSelector } from '../../hooks/useStore';
import type { QueryState } from '../../store/api/queryState';
import { selectIsOnline } from '../../store/slices/connectivitySlice';
import { LinkButton } from '../Button/LinkButton';
import { Notice } from './Notice';

interface RefreshFailureProps {
  query: QueryState<unknown>;
}

/** Says that the cached data on screen could not be refreshed. Offline, the banner says so. */
export function RefreshFailure({ query }: RefreshFailureProps) {
  const isOnline = useStoreSelector(selectIsOnline);
  if (query.error === undefined || query.isFetching || !isOnline) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message="We couldn't update this."
      action={<LinkButton label="Try again" className="-my-2" onPress={query.refetch} />}
    />
  );
}
