import { type PlayerDrop, useGrabDropMutation } from '../store/api/generatedApi';
import { cacheDrop, getGrabCacheKey } from '../store/api/prizeCache';
import { formatAmount } from '../utils/formatNumbers';
import { useActionLock } from './useActionLock';
import { useStoreDispatch } from './useStore';
import { useToasts } from './useToasts';

interface DropGrab {
  isBusy: boolean;
  lockReason: string | null;
  grabDrop(): Promise<void>;
}

export function useDropGrab({ id, title, amount, currency }: PlayerDrop): DropGrab {
  const dispatch = useStoreDispatch();
  const lockReason = useActionLock({ isPlayersOnly: true });
  const [sendGrab, { isLoading }] = useGrabDropMutation({ fixedCacheKey: getGrabCacheKey(id) });
  const { announceReward, announceFailure } = useToasts();

  async function grabDrop(): Promise<void> {
    const result = await sendGrab({ id });
    if (result.error) {
      announceFailure(result.error);
    } else {
      dispatch(cacheDrop(result.data.drop));
      announceReward(`${title}: +${formatAmount(amount, currency)}`);
    }
  }

  return { isBusy: isLoading, lockReason, grabDrop };
}
