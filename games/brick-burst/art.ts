import { DARK_VIOLET, type Hue, hues, WHITE } from '../shared/art/hues';
import { drawGem, drawGlow, drawSparkle, type Graphics } from '../shared/art/shapes';
import { createRange, getCyclicItem } from '../shared/rules/arrays';
import type { Point, Size } from '../shared/rules/geometry';
import type { Brick } from './bricks';
import { type Ball, BALL_RADIUS, type Box, BRICK_SIZE, FIELD } from './physics';
import { POWER_UP_RADIUS, type PowerUp, type PowerUpKind } from './rules';

export const WORLD_SIZE: Size = { width: 360, height: 540 };

export const POWER_UP_STYLES: Record<PowerUpKind, { hue: Hue; title: string }> = {
  multiBall: { hue: hues.green, title: 'Multi-ball!' },
  widePaddle: { hue: hues.blue, title: 'Wide paddle!' },
  extraLife: { hue: hues.amber, title: 'Extra life!' },
};

const ROW_HUES = [hues.amber, hues.coral, hues.violet, hues.blue, hues.green];
const MAX_TRAIL_LENGTH = 64;

export function getBrickHue(brick: Brick): Hue {
  return brick.hitPoints > 1 ? hues.silver : getCyclicItem(ROW_HUES, brick.row);
}

export function drawField(graphics: Graphics): void {
  const { left, top, right, bottom } = FIELD;
  const bounds = [left, top, right - left, bottom - top, 16] as const;
  graphics.fillStyle(DARK_VIOLET, 0.3).fillRoundedRect(...bounds);
  graphics.lineStyle(1.5, hues.pink.light, 0.35).strokeRoundedRect(...bounds);
}

function drawShadedBox(graphics: Graphics, { x, y, width, height }: Box, hue: Hue): void {
  const left = x - width / 2;
  const top = y - height / 2;
  graphics.fillStyle(hue.shadow).fillRoundedRect(left, top + 2, width, height - 2, 5.5);
  graphics.fillStyle(hue.base).fillRoundedRect(left, top, width, height - 3, 5.5);
  graphics.fillStyle(hue.highlight).fillRoundedRect(left + 5, top + 2.5, width * 0.42, 2.5, 1.25);
}

/** Draws `brick` centered on the origin of `graphics`. */
export function drawBrick(graphics: Graphics, brick: Brick): Graphics {
  const hue = getBrickHue(brick);
  if (brick.isExplosive) {
    const { width, height } = BRICK_SIZE;
    const bounds = [1 - width / 2, 1 - height / 2, width - 2, height - 2, 5] as const;
    graphics.fillStyle(DARK_VIOLET).fillRoundedRect(...bounds);
    graphics.lineStyle(2, hue.base).strokeRoundedRect(...bounds);
    return drawSparkle(drawGlow(graphics, 14, hues.amber.base), 9, hues.amber.highlight);
  }
  drawShadedBox(graphics, { x: 0, y: 0, ...BRICK_SIZE }, hue);
  return graphics;
}

export function drawPaddle(graphics: Graphics, paddle: Box): void {
  drawShadedBox(graphics, paddle, {
    ...hues.blue,
    highlight: WHITE,
    base: hues.blue.light,
    shadow: hues.blue.shade,
  });
}

export function drawBall(graphics: Graphics, { x, y, heading, distanceSinceBounce }: Ball): void {
  const trailLength = Math.min(distanceSinceBounce, MAX_TRAIL_LENGTH);
  graphics.save().translateCanvas(x, y).rotateCanvas(Math.atan2(heading.y, heading.x));
  graphics.fillStyle(WHITE, 0.3).fillTriangle(0, -BALL_RADIUS, 0, BALL_RADIUS, -trailLength, 0);
  drawGlow(graphics, BALL_RADIUS * 2.2, WHITE, 0.5);
  graphics.fillStyle(WHITE).fillCircle(0, 0, BALL_RADIUS).restore();
}

function drawHeart(graphics: Graphics, { x, y }: Point, scale: number): void {
  graphics.save().translateCanvas(x, y).scaleCanvas(scale, scale).beginPath();
  graphics.arc(-4, -2.5, 4.6, Math.PI * 0.78, Math.PI * 1.84);
  graphics.arc(4, -2.5, 4.6, Math.PI * 1.16, Math.PI * 0.22);
  graphics.lineTo(0, 8).closePath().fillPath().restore();
}

export function drawLives(graphics: Graphics, lifeCount: number): void {
  graphics.fillStyle(hues.pink.highlight);
  for (const index of createRange(lifeCount)) {
    drawHeart(graphics, { x: FIELD.right - 14 - index * 23, y: 12 }, 1);
  }
}

export function drawPowerUp(graphics: Graphics, { x, y, kind }: PowerUp): void {
  const { hue } = POWER_UP_STYLES[kind];
  drawGlow(graphics.save().translateCanvas(x, y), POWER_UP_RADIUS * 1.8, hue.light);
  drawGem(graphics, { hue, sideCount: 6, radius: POWER_UP_RADIUS }).fillStyle(DARK_VIOLET);
  switch (kind) {
    case 'multiBall':
      graphics.fillCircle(0, -3.6, 2.4).fillCircle(-3.4, 2.2, 2.4).fillCircle(3.4, 2.2, 2.4);
      break;
    case 'widePaddle':
      graphics
        .fillRect(-3, -1, 6, 2)
        .fillTriangle(-7, 0, -2.5, -4, -2.5, 4)
        .fillTriangle(7, 0, 2.5, -4, 2.5, 4);
      break;
    case 'extraLife':
      drawHeart(graphics, { x: 0, y: 0 }, 0.65);
      break;
  }
  graphics.restore();
}
