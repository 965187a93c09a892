import { detectSwipeDirection } from './swipe';

const ORIGIN = { x: 0, y: 0 };

test.each([
  { end: { x: 40, y: 15 }, expected: 'right' },
  { end: { x: -40, y: 15 }, expected: 'left' },
  { end: { x: 15, y: 40 }, expected: 'down' },
  { end: { x: 15, y: -40 }, expected: 'up' },
])('a drag that goes mostly $expected is a swipe in that direction', ({ end, expected }) => {
  expect(detectSwipeDirection(ORIGIN, end)).toBe(expected);
});

test('the small movement of a tap is not a swipe', () => {
  expect(detectSwipeDirection(ORIGIN, { x: 6, y: 6 })).toBeNull();
});
