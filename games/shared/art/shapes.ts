import type Phaser from 'phaser';

import { createRange } from '../rules/arrays';
import type { Point } from '../rules/geometry';
import type { Hue } from './hues';

export type Graphics = Phaser.GameObjects.Graphics;

export interface GemStyle {
  hue: Hue;
  sideCount: number;
  radius: number;
}

const FULL_TURN = Math.PI * 2;
const LIGHT_ANGLE = -Math.PI * 0.7;
const GEM_FACE_RATIO = 0.6;

function getPolarPoint(angle: number, radius: number): Point {
  return { x: Math.cos(angle) * radius, y: Math.sin(angle) * radius };
}

function getFacetColor(hue: Hue, facetAngle: number): number {
  const exposure = Math.cos(facetAngle - LIGHT_ANGLE);
  if (exposure > 0.2) {
    return exposure > 0.88 ? hue.highlight : hue.light;
  }
  return exposure > -0.7 ? hue.shade : hue.shadow;
}

export function tracePath(graphics: Graphics, points: readonly Point[]): Graphics {
  graphics.beginPath();
  points.forEach(({ x, y }, index) =>
    index === 0 ? graphics.moveTo(x, y) : graphics.lineTo(x, y),
  );
  return graphics;
}

export function fillPolygon(
  graphics: Graphics,
  points: readonly Point[],
  color: number,
  alpha = 1,
): Graphics {
  return tracePath(graphics.fillStyle(color, alpha), points).closePath().fillPath();
}

/** Draws a cut gem centered on the origin of `graphics`. */
export function drawGem(graphics: Graphics, { hue, sideCount, radius }: GemStyle): Graphics {
  const sideAngle = FULL_TURN / sideCount;
  const angles = createRange(sideCount).map(index => index * sideAngle - Math.PI / 2);
  const faceRadius = radius * GEM_FACE_RATIO;
  fillPolygon(
    graphics,
    angles.map(angle => getPolarPoint(angle, radius)),
    hue.base,
  );
  for (const angle of angles) {
    const facet = [
      getPolarPoint(angle, radius),
      getPolarPoint(angle + sideAngle, radius),
      getPolarPoint(angle + sideAngle, faceRadius),
      getPolarPoint(angle, faceRadius),
    ];
    fillPolygon(graphics, facet, getFacetColor(hue, angle + sideAngle / 2));
  }
  return graphics;
}

/** Draws a four-pointed star (an astroid) centered on the origin of `graphics`. */
export function drawSparkle(graphics: Graphics, radius: number, color: number): Graphics {
  const pointCount = 32;
  const points = createRange(pointCount).map(index => {
    const { x, y } = getPolarPoint((index / pointCount) * FULL_TURN, 1);
    return { x: x ** 3 * radius, y: y ** 3 * radius };
  });
  return fillPolygon(graphics, points, color);
}

/** Draws a soft halo centered on the origin of `graphics`. */
export function drawGlow(graphics: Graphics, radius: number, color: number, alpha = 0.7): Graphics {
  const stops = [
    { offset: 0, color, alpha },
    { offset: 1, color, alpha: 0 },
  ];
  return graphics.fillRadialGradient(0, 0, 0, radius, stops).fillCircle(0, 0, radius);
}
