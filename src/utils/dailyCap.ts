import { formatInteger, formatXp } from './formatNumbers';

interface CapUsage {
  xpEarnedToday: number;
  dailyXpCap: number;
}

export function getRemainingXp({ xpEarnedToday, dailyXpCap }: CapUsage): number {
  return Math.max(0, dailyXpCap - xpEarnedToday);
}

export function formatCapUsage(usage: CapUsage): string {
  return getRemainingXp(usage) === 0
    ? 'Daily cap reached'
    : `${formatInteger(usage.xpEarnedToday)} of ${formatXp(usage.dailyXpCap)} today`;
}
