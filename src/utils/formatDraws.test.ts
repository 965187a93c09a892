import { formatChance, formatPrize } from './formatDraws';

test.each([
  [2, 412, '1 in 206'],
  [3, 100, '1 in 34'],
  [1, 10, '1 in 10'],
  [2, 3, '1 in 1.5'],
  [999, 1_000, '1 in 1.1'],
  [3, 3, '1 in 1'],
])('%i of %i entries is a chance of %s', (ownEntryCount, totalEntryCount, expectedText) => {
  expect(formatChance(ownEntryCount, totalEntryCount)).toBe(expectedText);
});

test.each([
  [2_500, null, '2,500 XP'],
  [0, 1, '1 ticket'],
  [300, 5, '300 XP + 5 tickets'],
])('prizeXp=%s with prizeTickets=%s reads %s', (prizeXp, prizeTickets, expectedText) => {
  expect(formatPrize({ prizeXp, prizeTickets })).toBe(expectedText);
});
