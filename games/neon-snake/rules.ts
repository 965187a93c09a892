import {
  type Cell,
  type Direction,
  getAdjacentCell,
  getCellDistance,
  includesCell,
  isHorizontal,
  isSameCell,
  listCells,
} from '../shared/rules/grid';
import { pickRandomItem, type RandomSource } from '../shared/rules/random';

export const COLUMN_COUNT = 13;
export const ROW_COUNT = 19;
export const FIELD_CELLS = listCells(COLUMN_COUNT, ROW_COUNT);
export const GEMS_PER_LEVEL = 5;
export const BONUS_STEP_COUNT = 32;
export const MAX_STEPS_PER_SECOND = 10;
export const MIN_SPIKE_DISTANCE = 5;

const BASE_STEPS_PER_SECOND = 4.5;
const STEPS_PER_SECOND_PER_LEVEL = 0.5;
const GEM_POINTS = 10;
const BONUS_POINTS = 50;

export interface SnakeState {
  head: Cell;
  /** From the neck to the tail. */
  body: readonly Cell[];
  direction: Direction;
  /** Undefined only when the field has no free cell. */
  gem: Cell | undefined;
  bonus: (Cell & { remainingSteps: number }) | undefined;
  spikes: readonly Cell[];
  gemCount: number;
  score: number;
  hasCrashed: boolean;
}

/** The first gem lies straight ahead, so a new player scores without a turn. */
export function createSnakeState(): SnakeState {
  const column = Math.floor(COLUMN_COUNT / 2);
  return {
    head: { column, row: 12 },
    body: [13, 14, 15].map(row => ({ column, row })),
    direction: 'up',
    gem: { column, row: 8 },
    bonus: undefined,
    spikes: [],
    gemCount: 0,
    score: 0,
    hasCrashed: false,
  };
}

export function getLevel(gemCount: number): number {
  return 1 + Math.floor(gemCount / GEMS_PER_LEVEL);
}

export function getStepsPerSecond(gemCount: number): number {
  const stepsPerSecond = BASE_STEPS_PER_SECOND + getLevel(gemCount) * STEPS_PER_SECOND_PER_LEVEL;
  return Math.min(stepsPerSecond, MAX_STEPS_PER_SECOND);
}

/** A turn is a right angle: neither straight on nor a reversal. */
export function isTurn(current: Direction, next: Direction): boolean {
  return isHorizontal(current) !== isHorizontal(next);
}

function listFreeCells({ head, body, spikes, gem, bonus }: SnakeState): Cell[] {
  const occupiedCells = [head, ...body, ...spikes, gem, bonus].filter(cell => cell !== undefined);
  return FIELD_CELLS.filter(cell => !includesCell(occupiedCells, cell));
}

/** A spike leaves time to react, and touches no wall or other spike, so it makes no dead end. */
function isValidSpikeCell(state: SnakeState, cell: Cell): boolean {
  const isInterior =
    cell.column > 0 && cell.column < COLUMN_COUNT - 1 && cell.row > 0 && cell.row < ROW_COUNT - 1;
  return (
    isInterior &&
    getCellDistance(cell, state.head) >= MIN_SPIKE_DISTANCE &&
    state.spikes.every(spike => getCellDistance(cell, spike) > 1)
  );
}

function spawnSpike(state: SnakeState, random: RandomSource): SnakeState {
  const spike = pickRandomItem(
    listFreeCells(state).filter(cell => isValidSpikeCell(state, cell)),
    random,
  );
  return spike ? { ...state, spikes: [...state.spikes, spike] } : state;
}

function spawnBonus(state: SnakeState, random: RandomSource): SnakeState {
  const cell = pickRandomItem(listFreeCells(state), random);
  return { ...state, bonus: cell && { ...cell, remainingSteps: BONUS_STEP_COUNT } };
}

function collectGem(state: SnakeState, random: RandomSource): SnakeState {
  const nextState = {
    ...state,
    gem: pickRandomItem(listFreeCells(state), random),
    gemCount: state.gemCount + 1,
    score: state.score + GEM_POINTS,
  };
  const isNewLevel = nextState.gemCount % GEMS_PER_LEVEL === 0;
  return isNewLevel ? spawnBonus(spawnSpike(nextState, random), random) : nextState;
}

function updateBonus(state: SnakeState): SnakeState {
  const { bonus } = state;
  if (!bonus) {
    return state;
  }
  if (isSameCell(bonus, state.head)) {
    return { ...state, bonus: undefined, score: state.score + BONUS_POINTS };
  }
  const remainingSteps = bonus.remainingSteps - 1;
  return { ...state, bonus: remainingSteps > 0 ? { ...bonus, remainingSteps } : undefined };
}

/** Moves the snake by one cell. A `requestedDirection` that is not a turn is ignored. */
export function stepSnake(
  state: SnakeState,
  requestedDirection: Direction,
  random: RandomSource,
): SnakeState {
  const direction = isTurn(state.direction, requestedDirection)
    ? requestedDirection
    : state.direction;
  const head = getAdjacentCell(state.head, direction);
  const isOnGem = state.gem !== undefined && isSameCell(head, state.gem);
  const body = [state.head, ...(isOnGem ? state.body : state.body.slice(0, -1))];
  if (!includesCell(FIELD_CELLS, head) || includesCell([...body, ...state.spikes], head)) {
    return { ...state, direction, hasCrashed: true };
  }
  const nextState = updateBonus({ ...state, head, body, direction });
  return isOnGem ? collectGem(nextState, random) : nextState;
}
