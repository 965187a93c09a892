import { formatAmount, formatInteger } from './formatNumbers';

interface Prize {
  prizeXp: number | null;
  prizeTickets: number | null;
}

/** `['2,500 XP', '5 tickets']`, without a part that the prize lacks. */
export function formatPrizeParts({ prizeXp, prizeTickets }: Prize): string[] {
  return [
    ...(prizeXp ? [formatAmount(prizeXp, 'xp')] : []),
    ...(prizeTickets ? [formatAmount(prizeTickets, 'ticket')] : []),
  ];
}

export function formatPrize(prize: Prize): string {
  return formatPrizeParts(prize).join(' + ');
}

/** `1 in 206`, or `60%` above one in ten. Rounding never overstates the chance. */
export function formatChance(ownEntryCount: number, totalEntryCount: number): string {
  return ownEntryCount * 10 > totalEntryCount
    ? `${Math.floor((100 * ownEntryCount) / totalEntryCount)}%`
    : `1 in ${formatInteger(Math.ceil(totalEntryCount / ownEntryCount))}`;
}

export function formatEntryNumber(entryNumber: number): string {
  return `#${formatInteger(entryNumber)}`;
}
