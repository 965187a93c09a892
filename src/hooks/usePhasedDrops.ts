import type { PlayerDrop } from '../store/api/generatedApi';
import { useServerClock } from './useServerClock';

export type DropPhase = 'upcoming' | 'live' | 'grabbed' | 'exhausted';

export interface PhasedDrop extends PlayerDrop {
  phase: DropPhase;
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
