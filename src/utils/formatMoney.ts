import { LOCALE } from './formatNumbers';

export interface Money {
  /** In the minor unit of `currency`. */
  valueCents: number;
  currency: string;
}

/** 100 for USD, 1 for JPY and 1,000 for KWD. */
export function getMinorUnitsPerMajor(currency: string): number {
  const currencyFormat = new Intl.NumberFormat(LOCALE, { style: 'currency', currency });
  return 10 ** (currencyFormat.resolvedOptions().maximumFractionDigits ?? 0);
}

/** `$5`, `$7.50` or `¥500`: a whole amount has no fraction digits. */
export function formatMoney({ valueCents, currency }: Money): string {
  const amount = valueCents / getMinorUnitsPerMajor(currency);
  return new Intl.NumberFormat(LOCALE, {
    style: 'currency',
    currency,
    ...(Number.isInteger(amount) && { minimumFractionDigits: 0 }),
  }).format(amount);
}
