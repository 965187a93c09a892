import { formatAmount, formatCount, formatInteger } from './formatNumbers';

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

/** `Daily draw · 300 XP`, with no line break inside the prize. */
export function formatTitleWithPrize(title: string, prize: string): string {
  return `${title} · ${prize.replace(/ /g, '\u00A0')}`;
}

/** `1 in 206` or `1 in 2.5`. Rounding never overstates the chance. */
export function formatChance(ownEntryCount: number, totalEntryCount: number): string {
  const ratio = Math.ceil((10 * totalEntryCount) / ownEntryCount) / 10;
  return `1 in ${ratio < 10 ? ratio : formatInteger(Math.ceil(ratio))}`;
}

export function formatEntryNumber(entryNumber: number): string {
  return `#${formatInteger(entryNumber)}`;
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}
