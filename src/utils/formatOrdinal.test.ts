import { formatOrdinal } from './formatOrdinal';

test.each([
  [1, '1st'],
  [4, '4th'],
  [11, '11th'],
  [22, '22nd'],
  [113, '113th'],
  [1203, '1,203rd'],
])('rank %i reads %s', (rank, expectedText) => {
  expect(formatOrdinal(rank)).toBe(expectedText);
});
