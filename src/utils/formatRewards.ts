import { formatAmount, formatXp } from './formatNumbers';

/** `20 XP` or `20 XP and 2 tickets`. */
export function formatRewards(xpAmount: number, ticketCount: number): string {
  return ticketCount > 0
    ? `${formatXp(xpAmount)} and ${formatAmount(ticketCount, 'ticket')}`
    : formatXp(xpAmount);
}
