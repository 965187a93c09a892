import { parseInteger } from './parseInteger';

test.each(['5000', '5,000', '5 000', ' 5000 '])('"%s" is parsed as 5000', text => {
  expect(parseInteger(text)).toBe(5000);
});

test.each(['', '1,5', '1.500', '-5', '5k'])('"%s" is not an integer', text => {
  expect(parseInteger(text)).toBeNull();
});
