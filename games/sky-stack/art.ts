import { type Hue, hues, WHITE } from '../shared/art/hues';
import { fillPolygon, type Graphics, tracePath } from '../shared/art/shapes';
import { getCyclicItem } from '../shared/rules/arrays';
import type { Point, Size } from '../shared/rules/geometry';
import type { Block } from './rules';

export const WORLD_SIZE: Size = { width: 360, height: 480 };
export const FLOOR_HEIGHT = 24;

const FLOOR_HUES = [hues.coral, hues.amber, hues.green, hues.blue, hues.violet, hues.pink];
const FLOORS_PER_HUE = 2;
const MIN_CYCLED_FLOOR_INDEX = -3;

/** The initial floors have `floorIndex` <= 0, and all but their top few share one hue. */
export function getFloorHue(floorIndex: number): Hue {
  return floorIndex < MIN_CYCLED_FLOOR_INDEX
    ? hues.violet
    : getCyclicItem(FLOOR_HUES, Math.ceil(floorIndex / FLOORS_PER_HUE) + FLOOR_HUES.length);
}

/** Isometric projection: x runs to the lower right, and z to the lower left. */
function projectPoint(x: number, z: number): Point {
  return { x: (x - z) * 0.9, y: (x + z) * 0.45 };
}

/** The corners of the top face relative to its center: back, right, front, left. */
function getTopCorners(block: Block): [Point, Point, Point, Point] {
  const x = block.x.length / 2;
  const z = block.z.length / 2;
  return [projectPoint(-x, -z), projectPoint(x, -z), projectPoint(x, z), projectPoint(-x, z)];
}

function getBottomCorner({ x, y }: Point): Point {
  return { x, y: y + FLOOR_HEIGHT };
}

/** The center of a block's top face, relative to that of floor 0. */
export function getBlockPosition(block: Block, floorIndex: number): Point {
  const { x, y } = projectPoint(block.x.center, block.z.center);
  return { x, y: y - floorIndex * FLOOR_HEIGHT };
}

export function drawBlock(graphics: Graphics, block: Block, hue: Hue): Graphics {
  const [back, right, front, left] = getTopCorners(block);
  // The faces overlap, so that no background shows through their antialiased edges.
  fillPolygon(graphics, [left, right, ...[right, front, left].map(getBottomCorner)], hue.shade);
  fillPolygon(graphics, [front, right, ...[right, front].map(getBottomCorner)], hue.shadow);
  fillPolygon(graphics, [back, right, front, left], hue.base);
  return tracePath(graphics.lineStyle(1, hue.light, 0.8), [left, front, right]).strokePath();
}

export function drawBlockOutline(graphics: Graphics, block: Block): Graphics {
  return fillPolygon(graphics, getTopCorners(block), WHITE, 0.35)
    .lineStyle(2.5, WHITE)
    .strokePath();
}
