import { createRange } from '../shared/rules/arrays';
import { type Cell, type Direction, getCellDistance, includesCell } from '../shared/rules/grid';
import {
  createSnakeState,
  GEMS_PER_LEVEL,
  getStepsPerSecond,
  MAX_STEPS_PER_SECOND,
  MIN_SPIKE_DISTANCE,
  type SnakeState,
  stepSnake,
} from './rules';

const CELL_AHEAD: Cell = { column: 6, row: 11 };
/** A body whose tail is directly left of the initial head. */
const COILED_BODY: Cell[] = [
  { column: 6, row: 13 },
  { column: 5, row: 13 },
  { column: 5, row: 12 },
];
const BEFORE_NEW_LEVEL: Partial<SnakeState> = { gem: CELL_AHEAD, gemCount: GEMS_PER_LEVEL - 1 };

function stepState(
  overrides: Partial<SnakeState>,
  direction: Direction = 'up',
  randomValue = 0,
): SnakeState {
  return stepSnake({ ...createSnakeState(), ...overrides }, direction, () => randomValue);
}

/** Steps with enough random values to select every cell of the field. */
function listOutcomes(overrides: Partial<SnakeState>): SnakeState[] {
  return createRange(250).map(index => stepState(overrides, 'up', index / 250));
}

describe('moving', () => {
  test('a turn moves the head sideways', () => {
    expect(stepState({}, 'left').head).toEqual({ column: 5, row: 12 });
  });

  test('a reversal is ignored', () => {
    expect(stepState({}, 'down').head).toEqual(CELL_AHEAD);
  });

  test('the body follows the head', () => {
    expect(stepState({}).body.map(cell => cell.row)).toEqual([12, 13, 14]);
  });
});

describe('crashing', () => {
  test('a wall is a crash', () => {
    expect(stepState({ head: { column: 6, row: 0 } }).hasCrashed).toBe(true);
  });

  test('a spike is a crash', () => {
    expect(stepState({ spikes: [CELL_AHEAD] }).hasCrashed).toBe(true);
  });

  test('the body is a crash', () => {
    expect(stepState({ body: [...COILED_BODY, { column: 5, row: 11 }] }, 'left').hasCrashed).toBe(
      true,
    );
  });

  test('the cell that the tail is leaving is not a crash', () => {
    expect(stepState({ body: COILED_BODY }, 'left').hasCrashed).toBe(false);
  });
});

describe('gems', () => {
  test('a gem scores 10', () => {
    expect(stepState({ gem: CELL_AHEAD }).score).toBe(10);
  });

  test('a gem adds a body segment', () => {
    expect(stepState({ gem: CELL_AHEAD }).body).toHaveLength(4);
  });

  test('the next gem always spawns off the snake', () => {
    const invalidOutcomes = listOutcomes({ gem: CELL_AHEAD }).filter(
      ({ gem, head, body }) => !gem || includesCell([head, ...body], gem),
    );

    expect(invalidOutcomes).toEqual([]);
  });

  test('a bonus scores 50', () => {
    expect(stepState({ bonus: { ...CELL_AHEAD, remainingSteps: 1 } }).score).toBe(50);
  });

  test('a bonus expires after its last step', () => {
    expect(stepState({ bonus: { column: 0, row: 0, remainingSteps: 1 } }).bonus).toBeUndefined();
  });
});

describe('a new level', () => {
  test('adds a spike', () => {
    expect(stepState(BEFORE_NEW_LEVEL).spikes).toHaveLength(1);
  });

  test('keeps the spike away from the head', () => {
    const distances = listOutcomes(BEFORE_NEW_LEVEL).flatMap(({ spikes, head }) =>
      spikes.map(spike => getCellDistance(spike, head)),
    );

    expect(Math.min(...distances)).toBe(MIN_SPIKE_DISTANCE);
  });

  test('offers a bonus', () => {
    expect(stepState(BEFORE_NEW_LEVEL).bonus).toBeDefined();
  });

  test('is faster', () => {
    expect(getStepsPerSecond(GEMS_PER_LEVEL)).toBeGreaterThan(getStepsPerSecond(0));
  });

  test('never exceeds the maximum speed', () => {
    expect(getStepsPerSecond(200)).toBe(MAX_STEPS_PER_SECOND);
  });
});
