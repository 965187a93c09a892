import { getCyclicItem } from '../shared/rules/arrays';
import { type Cell, getCellDistance } from '../shared/rules/grid';

export interface Brick extends Cell {
  hitPoints: number;
  isExplosive: boolean;
}

/** A digit is a brick with that many hit points, `*` an explosive brick, and `.` a gap. */
const LAYOUTS = [
  ['1111111', '11*1*11', '1111111', '.11111.'],
  ['...2...', '..111..', '.11*11.', '11*2*11', '.11111.', '..111..', '...2...'],
  ['.11.11.', '1*111*1', '1112111', '2111112', '.21*12.', '..212..', '...2...'],
  ['2.2.2.2', '1.1.1.1', '1*1.1*1', '1.1.1.1', '1.1*1.1', '1.1.1.1', '2.2.2.2'],
  ['.2...2.', '..111..', '.11111.', '21*1*12', '1111111', '1.222.1', '2.....2', '.22.22.'],
  ['2222222', '2*111*2', '21...12', '21.*.12', '21...12', '2*111*2', '1111111', '222.222'],
];

/** The layouts repeat, and each repetition armors one more row from the top. */
export function createBricks(level: number): Brick[] {
  const armoredRowCount = Math.floor((level - 1) / LAYOUTS.length);
  return getCyclicItem(LAYOUTS, level - 1).flatMap((symbols, row) =>
    [...symbols].flatMap((symbol, column) => {
      const isExplosive = symbol === '*';
      const isArmored = !isExplosive && (symbol === '2' || row < armoredRowCount);
      return symbol === '.' ? [] : { column, row, hitPoints: isArmored ? 2 : 1, isExplosive };
    }),
  );
}

/** Applies one hit to `target`. An explosion destroys all neighbors, and can trigger others. */
export function hitBrick(
  bricks: readonly Brick[],
  target: Brick,
): { bricks: Brick[]; destroyedBricks: Brick[] } {
  if (target.hitPoints > 1) {
    const damagedBrick = { ...target, hitPoints: target.hitPoints - 1 };
    return {
      bricks: bricks.map(brick => (brick === target ? damagedBrick : brick)),
      destroyedBricks: [],
    };
  }
  const destroyedBricks = new Set([target]);
  // Iterating a Set also visits the items added during the iteration.
  for (const source of destroyedBricks) {
    if (source.isExplosive) {
      bricks
        .filter(brick => getCellDistance(brick, source) === 1)
        .forEach(brick => destroyedBricks.add(brick));
    }
  }
  return {
    bricks: bricks.filter(brick => !destroyedBricks.has(brick)),
    destroyedBricks: [...destroyedBricks],
  };
}
