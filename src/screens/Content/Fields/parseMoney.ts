import { formatMoney, getMinorUnitsPerMajor, type Money } from '../../../utils/formatMoney';

/** `1,250.50`, `1 250.50`, `1,25,000` and `.5`; then `1.250,50` and `1 250,50`. */
const AMOUNT_PATTERNS = [
  /^(\d*|[1-9]\d{0,2}(?:[,\s]\d{2,3})*[,\s]\d{3})(?:\.(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,(\d*))?$/,
];

type ParsedMoney = { valueCents: number; error?: never } | { valueCents?: never; error: string };

function getDecimalCount(currency: string): number {
  return Math.round(Math.log10(getMinorUnitsPerMajor(currency)));
}

function removeCurrency(text: string, currency: string): string {
  const symbol = formatMoney({ valueCents: 0, currency }).replace(/[\d\s]/g, '');
  return text.toUpperCase().replace(currency, '').replace(symbol, '').trim();
}

/** One separator before three digits can mark thousands or decimals. */
function isAmbiguous(amount: string, decimalCount: number): boolean {
  const separator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(amount)?.[1];
  return (separator === ',' && decimalCount > 0) || (separator === '.' && decimalCount !== 3);
}

/** Reads a typed amount into the minor unit of `currency`. `error` is in the operator's words. */
export function parseMoney(text: string, currency: string): ParsedMoney {
  const amount = removeCurrency(text, currency);
  const decimalCount = getDecimalCount(currency);
  if (isAmbiguous(amount, decimalCount)) {
    const asThousands = amount.replace(/[.,]/, '');
    const asDecimal = Number(amount.replace(',', '.'));
    return { error: `Is that ${asThousands} or ${asDecimal}? Type it that way.` };
  }

  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(amount)).find(Boolean);
  if (!match || !/\d/.test(amount)) {
    return { error: `Enter an amount in ${currency}, like ${decimalCount > 0 ? '7.50' : '750'}.` };
  }
  const [, wholePart = '', fraction = ''] = match;
  if (fraction.length > decimalCount) {
    return { error: `${currency} has ${decimalCount || 'no'} decimal places.` };
  }
  return { valueCents: Number(wholePart.replace(/\D/g, '') + fraction.padEnd(decimalCount, '0')) };
}

/** The text that `parseMoney` reads back as `valueCents`. */
export function formatMoneyInput({ valueCents, currency }: Money): string {
  return (valueCents / getMinorUnitsPerMajor(currency)).toFixed(getDecimalCount(currency));
}
