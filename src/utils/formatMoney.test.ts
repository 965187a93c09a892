import { formatMoney } from './formatMoney';

test.each([
  [500, 'USD', '$5'],
  [750, 'USD', '$7.50'],
  [500, 'JPY', '¥500'],
  [1500, 'KWD', 'KWD\u00a01.500'],
])('%i minor units of %s are formatted as %s', (valueCents, currency, expectedText) => {
  expect(formatMoney({ valueCents, currency })).toBe(expectedText);
});
