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

/** A game's `url` or `coverUrl` is an https URL, or a path on the API's origin. */
export function resolveGameUrl(apiUrl: string, url: string): string {
  return url.startsWith('/') ? apiUrl + url : url;
}
