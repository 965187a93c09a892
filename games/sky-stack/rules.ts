export const BASE_LENGTH = 100;
/** Less than `BASE_LENGTH`, so the first drop cannot miss. */
export const SLIDE_AMPLITUDE = 92;
export const PERFECT_TOLERANCE = 4.5;
export const GROWTH_LENGTH = 8;
export const MAX_SLIDE_SPEED = 240;

const INITIAL_SLIDE_SPEED = 105;
const SLIDE_SPEED_PER_FLOOR = 2.5;
const MAX_PERFECT_BONUS = 5;
const MIN_GROWTH_STREAK = 3;

/** A block's extent along one horizontal axis. */
interface Span {
  center: number;
  length: number;
}

export type Axis = 'x' | 'z';
export type Block = Record<Axis, Span>;

export interface Tower {
  topBlock: Block;
  floorCount: number;
  perfectStreak: number;
  score: number;
}

export type DropResult =
  | { outcome: 'perfect'; tower: Tower }
  | { outcome: 'sliced'; tower: Tower; overhang: Block }
  | { outcome: 'missed'; tower: Tower; overhang: Block };

export function createTower(): Tower {
  const span = { center: 0, length: BASE_LENGTH };
  return { topBlock: { x: span, z: span }, floorCount: 0, perfectStreak: 0, score: 0 };
}

export function getSlideAxis(tower: Tower): Axis {
  return tower.floorCount % 2 === 0 ? 'x' : 'z';
}

export function getSlideSpeed(floorCount: number): number {
  return Math.min(INITIAL_SLIDE_SPEED + floorCount * SLIDE_SPEED_PER_FLOOR, MAX_SLIDE_SPEED);
}

/** The sliding block's offset from the top block: a triangle wave that starts at its minimum. */
export function getSlideOffset(tower: Tower, elapsedSeconds: number): number {
  const distance = (elapsedSeconds * getSlideSpeed(tower.floorCount)) % (4 * SLIDE_AMPLITUDE);
  return SLIDE_AMPLITUDE - Math.abs(distance - 2 * SLIDE_AMPLITUDE);
}

/** Copies the top block, moved by `offset` and resized to `length` along the slide axis. */
function deriveBlock(tower: Tower, offset: number, length?: number): Block {
  const axis = getSlideAxis(tower);
  const span = tower.topBlock[axis];
  return {
    ...tower.topBlock,
    [axis]: { center: span.center + offset, length: length ?? span.length },
  };
}

export function getSlidingBlock(tower: Tower, offset: number): Block {
  return deriveBlock(tower, offset);
}

function addFloor(tower: Tower, topBlock: Block, perfectStreak: number): Tower {
  const score = tower.score + 1 + Math.min(perfectStreak, MAX_PERFECT_BONUS);
  return { topBlock, floorCount: tower.floorCount + 1, perfectStreak, score };
}

export function dropBlock(tower: Tower, offset: number): DropResult {
  const { length } = tower.topBlock[getSlideAxis(tower)];
  const distance = Math.abs(offset);
  if (distance <= PERFECT_TOLERANCE) {
    const perfectStreak = tower.perfectStreak + 1;
    const growth = perfectStreak >= MIN_GROWTH_STREAK ? GROWTH_LENGTH : 0;
    const block = deriveBlock(tower, 0, Math.min(length + growth, BASE_LENGTH));
    return { outcome: 'perfect', tower: addFloor(tower, block, perfectStreak) };
  }
  if (distance >= length) {
    return { outcome: 'missed', tower, overhang: getSlidingBlock(tower, offset) };
  }
  return {
    outcome: 'sliced',
    tower: addFloor(tower, deriveBlock(tower, offset / 2, length - distance), 0),
    overhang: deriveBlock(tower, (Math.sign(offset) * length + offset) / 2, distance),
  };
}
