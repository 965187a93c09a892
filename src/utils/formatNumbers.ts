/** The app's text is English, so its numbers are grouped the English way. */
export const LOCALE = 'en-US';

/** Shown instead of a figure that has not loaded or does not exist. */
export const NO_VALUE = '–';

const integerFormat = new Intl.NumberFormat(LOCALE);

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatSignedInteger(value: number): string {
  return `${value < 0 ? '−' : '+'}${formatInteger(Math.abs(value))}`;
}

export function formatXp(amount: number): string {
  return `${formatInteger(amount)} XP`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatUnreadCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

export function formatAmount(amount: number, currency: 'xp' | 'ticket'): string {
  return currency === 'xp' ? formatXp(amount) : formatCount(amount, 'ticket');
}
