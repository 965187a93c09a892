import type { PlayerDraw } from '../../../store/api/generatedApi';
import { formatCount } from '../../../utils/formatNumbers';

export function isResultDue({ state, closesAt }: PlayerDraw, nowMs: number): boolean {
  return state === 'closed' || (state === 'open' && nowMs >= Date.parse(closesAt));
}

export function countRemainingEntries({ maxEntriesPerUser, ownEntryCount }: PlayerDraw): number {
  return maxEntriesPerUser - ownEntryCount;
}

export function countAffordableEntries(draw: PlayerDraw, ticketBalance: number): number {
  return Math.min(countRemainingEntries(draw), Math.floor(ticketBalance / draw.ticketCost));
}

/** Returns why the server would refuse `entryCount` entries, in the player's words, or null. */
export function getEntryRefusal(
  draw: PlayerDraw,
  entryCount: number,
  ticketBalance: number,
): string | null {
  if (entryCount > countRemainingEntries(draw)) {
    return "You're at the entry limit.";
  }
  const missingTicketCount = entryCount * draw.ticketCost - ticketBalance;
  return missingTicketCount > 0
    ? `You need ${formatCount(missingTicketCount, 'more ticket')}.`
    : null;
}
