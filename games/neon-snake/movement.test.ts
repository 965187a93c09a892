import { createRange } from '../shared/rules/arrays';
import type { Direction } from '../shared/rules/grid';
import type { RandomSource } from '../shared/rules/random';
import { advanceMovement, createMovement, type Movement, requestTurn } from './movement';
import { createSnakeState } from './rules';

const random: RandomSource = () => 0;

function requestTurns(
  progress: number,
  directions: Direction[],
  state = createSnakeState(),
): Movement {
  const initialMovement = { ...createMovement(state, random), progress };
  return directions.reduce(
    (movement, direction) => requestTurn(movement, direction, random),
    initialMovement,
  );
}

test('a swipe early in a step turns at once', () => {
  expect(requestTurns(0.1, ['left']).nextState.direction).toBe('left');
});

test('a swipe late in a step turns at the next cell', () => {
  const movement = advanceMovement(requestTurns(0.9, ['left']), 0.05, random);

  expect(movement.nextState.head).toEqual({ column: 5, row: 11 });
});

test('two quick swipes are queued in order', () => {
  expect(requestTurns(0.9, ['left', 'down']).queuedTurns).toEqual(['left', 'down']);
});

test('a repeated direction is queued once', () => {
  expect(requestTurns(0.9, ['left', 'left']).queuedTurns).toEqual(['left']);
});

test('a late swipe still avoids a wall', () => {
  const stateAtWall = { ...createSnakeState(), head: { column: 6, row: 0 } };

  expect(requestTurns(0.9, ['left'], stateAtWall).nextState.hasCrashed).toBe(false);
});

test.each([60, 120])('the snake covers 7 cells in 1.5 seconds at %i Hz', frameRate => {
  const { state } = createRange(frameRate * 1.5).reduce(
    movement => advanceMovement(movement, 1 / frameRate, random),
    createMovement(createSnakeState(), random),
  );

  expect(createSnakeState().head.row - state.head.row).toBe(7);
});
