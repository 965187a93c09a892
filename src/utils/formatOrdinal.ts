import { formatInteger } from './formatNumbers';

const SUFFIXES_BY_LAST_DIGIT: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

/** `2nd`, `12th` or `1,203rd`. Hermes has no Intl.PluralRules. */
export function formatOrdinal(rank: number): string {
  const tensDigit = Math.floor(rank / 10) % 10;
  const suffix = tensDigit === 1 ? 'th' : (SUFFIXES_BY_LAST_DIGIT[rank % 10] ?? 'th');
  return formatInteger(rank) + suffix;
}
