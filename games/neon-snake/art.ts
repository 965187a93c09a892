import Phaser from 'phaser';

import { type Hue, hues, WHITE } from '../shared/art/hues';
import { drawGem, drawGlow, type Graphics, tracePath } from '../shared/art/shapes';
import { createRange } from '../shared/rules/arrays';
import type { Point, Size } from '../shared/rules/geometry';
import { type Cell, DIRECTION_OFFSETS } from '../shared/rules/grid';
import type { Movement } from './movement';
import {
  BONUS_STEP_COUNT,
  COLUMN_COUNT,
  FIELD_CELLS,
  GEMS_PER_LEVEL,
  ROW_COUNT,
  type SnakeState,
} from './rules';

const CELL_SIZE = 26;
const BODY_WIDTH = 19;
const HEAD_COLOR = 0xc9ffe8;
const NECK_COLOR = 0xb5ffdf;
const DARK_GREEN = 0x061c1f;

export const WORLD_SIZE: Size = { width: 362, height: 540 };
export const FIELD = {
  x: 12,
  y: 32,
  width: COLUMN_COUNT * CELL_SIZE,
  height: ROW_COUNT * CELL_SIZE,
};

export function getCellCenter({ column, row }: Cell): Point {
  return { x: FIELD.x + (column + 0.5) * CELL_SIZE, y: FIELD.y + (row + 0.5) * CELL_SIZE };
}

export function drawField(graphics: Graphics): void {
  const bounds = [FIELD.x - 2, FIELD.y - 2, FIELD.width + 4, FIELD.height + 4, 16] as const;
  graphics.fillStyle(DARK_GREEN, 0.45).fillRoundedRect(...bounds);
  graphics.lineStyle(7, hues.green.base, 0.14).strokeRoundedRect(...bounds);
  graphics.lineStyle(1.5, hues.green.base, 0.9).strokeRoundedRect(...bounds);
  graphics.fillStyle(hues.green.light, 0.25);
  for (const { x, y } of FIELD_CELLS.map(getCellCenter)) {
    graphics.fillCircle(x, y, 1.4);
  }
}

export function drawLevelProgress(graphics: Graphics, gemCount: number): void {
  for (const index of createRange(GEMS_PER_LEVEL)) {
    const isCollected = index < gemCount % GEMS_PER_LEVEL;
    graphics.fillStyle(isCollected ? hues.pink.base : WHITE, isCollected ? 1 : 0.2);
    graphics.fillRoundedRect(FIELD.x + FIELD.width - (GEMS_PER_LEVEL - index) * 24, 9, 20, 7, 3.5);
  }
}

export function drawCollectible(graphics: Graphics, hue: Hue): Graphics {
  return drawGem(drawGlow(graphics, 24, hue.base), { hue, sideCount: 6, radius: 11.5 });
}

/** Draws the gold gem inside a ring that shows its remaining time. */
export function drawBonus(graphics: Graphics, remainingSteps: number): Graphics {
  const startAngle = -Math.PI / 2;
  const endAngle = startAngle + (remainingSteps / BONUS_STEP_COUNT) * Math.PI * 2;
  drawCollectible(graphics, hues.amber).lineStyle(2.5, hues.amber.light);
  return graphics.beginPath().arc(0, 0, 16, startAngle, endAngle).strokePath();
}

export function drawSpike(graphics: Graphics): Graphics {
  const pointCount = 8;
  drawGlow(graphics, 22, hues.coral.shade, 0.5);
  for (let index = 0; index < pointCount; index += 1) {
    graphics.fillStyle(hues.coral.base).fillTriangle(0, 0, 15, 0, 6, -4);
    graphics.fillStyle(hues.coral.shadow).fillTriangle(0, 0, 15, 0, 6, 4);
    graphics.rotateCanvas((Math.PI * 2) / pointCount);
  }
  return graphics.fillStyle(DARK_GREEN).fillCircle(0, 0, 5.5);
}

function interpolateCells(start: Cell, end: Cell, progress: number): Point {
  return getCellCenter({
    column: Phaser.Math.Linear(start.column, end.column, progress),
    row: Phaser.Math.Linear(start.row, end.row, progress),
  });
}

function getBodyColor(index: number, pointCount: number): number {
  const { Color } = Phaser.Display;
  const { r, g, b } = Color.Interpolate.ColorWithColor(
    Color.IntegerToColor(NECK_COLOR),
    Color.IntegerToColor(hues.green.shade),
    pointCount,
    index,
  );
  return Color.GetColor(r, g, b);
}

function drawBody(graphics: Graphics, points: readonly Point[]): void {
  for (const { x, y } of points) {
    drawGlow(graphics.save().translateCanvas(x, y), CELL_SIZE, hues.green.base, 0.4).restore();
  }
  points.forEach(({ x, y }, index) => {
    graphics.fillStyle(getBodyColor(index, points.length)).fillCircle(x, y, BODY_WIDTH / 2);
  });
  points.forEach((start, index) => {
    const end = points[index + 1] ?? start;
    const stops = [0, 1].map(offset => ({
      offset,
      color: getBodyColor(index + offset, points.length),
    }));
    const line = [start.x, start.y, end.x, end.y] as const;
    graphics.lineLinearGradient(BODY_WIDTH, ...line, stops).lineBetween(...line);
  });
  tracePath(graphics.lineJoin('round').lineStyle(3.5, WHITE, 0.5), points).strokePath();
}

function drawHead(graphics: Graphics, { x, y }: Point, angle: number, color: number): void {
  graphics.save().translateCanvas(x, y).rotateCanvas(angle);
  graphics.fillStyle(color).fillCircle(0, 0, 13);
  graphics.fillStyle(DARK_GREEN).fillCircle(3.5, -5.5, 2.8).fillCircle(3.5, 5.5, 2.8);
  graphics.restore();
}

export function drawSnake(graphics: Graphics, { state, nextState, progress }: Movement): void {
  const getTail = ({ head, body }: SnakeState): Cell => body[body.length - 1] ?? head;
  const head = interpolateCells(state.head, nextState.head, progress);
  const tail = interpolateCells(getTail(state), getTail(nextState), progress);
  const { column, row } = DIRECTION_OFFSETS[nextState.direction];
  drawBody(graphics, [head, ...nextState.body.map(getCellCenter), tail]);
  drawHead(
    graphics,
    head,
    Math.atan2(row, column),
    state.hasCrashed ? hues.coral.base : HEAD_COLOR,
  );
}
