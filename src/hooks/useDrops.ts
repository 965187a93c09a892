import { type PlayerDrop, useGrabDropMutation } from '../store/api/generatedApi';
import { cacheDrop, getGrabCacheKey } from '../store/api/prizeCache';
import { formatAmount } from '../utils/formatNumbers';
import { useActionLock } from './useActionLock';
import { useServerClock } from './useServerClock';
import { useStoreDispatch } from './useStore';
import { useToasts } from './useToasts';

export type DropPhase = 'upcoming' | 'live' | 'grabbed' | 'exhausted';

export interface PhasedDrop extends PlayerDrop {
  phase: DropPhase;
}

interface DropGrab {
  isBusy: boolean;
  lockReason: string | null;
  grabDrop(): Promise<void>;
}

function getDropPhase(drop: PlayerDrop, nowMs: number): DropPhase {
  if (nowMs < Date.parse(drop.opensAt)) {
    return 'upcoming';
  }
  if (drop.isGrabbed) {
    return 'grabbed';
  }
  return drop.remaining > 0 ? 'live' : 'exhausted';
}

/** Returns the drops that have not closed, and re-renders only when one opens or closes. */
export function usePhasedDrops(drops: PlayerDrop[]): PhasedDrop[] {
  const deadlinesMs = drops.flatMap(drop => [Date.parse(drop.opensAt), Date.parse(drop.closesAt)]);
  const lastDeadlineMs = useServerClock(nowMs =>
    Math.max(0, ...deadlinesMs.filter(deadlineMs => deadlineMs <= nowMs)),
  );
  return drops
    .filter(drop => lastDeadlineMs < Date.parse(drop.closesAt))
    .map(drop => ({ ...drop, phase: getDropPhase(drop, lastDeadlineMs) }));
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
