import { api } from '../store/api/cacheTags';
import type { InboxItem } from '../store/api/generatedApi';
import { useSocketEvent } from './useSocketEvent';
import { useStoreDispatch } from './useStore';

/** Refetches the redemptions on screen when a notification says that one has changed. */
export function useRedemptionUpdates(): void {
  const dispatch = useStoreDispatch();
  useSocketEvent<InboxItem>('notificationCreated', ({ kind }) => {
    if (kind === 'redemptionChanged' || kind === 'operatorRedemption') {
      dispatch(api.util.invalidateTags(['redemptions']));
    }
  });
}
