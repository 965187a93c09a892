import { formatMoneyInput, parseMoney } from './parseMoney';

test.each([
  ['5', 'USD', 500],
  ['7.5', 'USD', 750],
  ['19.99', 'USD', 1999],
  ['.50', 'USD', 50],
  ['7,50', 'EUR', 750],
  [' $1,250.00 ', 'USD', 125_000],
  ['1.250,50 €', 'EUR', 125_050],
  ['1 250', 'EUR', 125_000],
  ['10 usd', 'USD', 1000],
  ['1,25,000', 'INR', 12_500_000],
  ['1,500', 'JPY', 1500],
  ['1.250', 'KWD', 1250],
])('%s in %s is %d minor units', (text, currency, valueCents) => {
  expect(parseMoney(text, currency)).toEqual({ valueCents });
});

test.each([
  ['1,500', 'USD'],
  ['1.500', 'EUR'],
  ['1,500', 'KWD'],
])('%s in %s is refused as ambiguous', (text, currency) => {
  expect(parseMoney(text, currency).error).toBe('Is that 1500 or 1.5? Type it that way.');
});

test.each([
  ['0.125', 'USD', 'USD has 2 decimal places.'],
  ['7.5', 'JPY', 'JPY has no decimal places.'],
])('%s has too many decimals for %s', (text, currency, error) => {
  expect(parseMoney(text, currency)).toEqual({ error });
});

test.each(['', '.', '-5', '1e3', '€5', '1,2,3', '5 50', 'five'])(
  '"%s" is no amount in USD',
  text => {
    expect(parseMoney(text, 'USD').error).toBe('Enter an amount in USD, like 7.50.');
  },
);

test.each(['USD', 'JPY', 'KWD'])('a stored amount in %s is read back unchanged', currency => {
  expect(parseMoney(formatMoneyInput({ valueCents: 1500, currency }), currency)).toEqual({
    valueCents: 1500,
  });
});
