import { clampValue, type Point, type Size } from '../shared/rules/geometry';
import type { Cell } from '../shared/rules/grid';

export const FIELD = { left: 10, right: 350, top: 30, bottom: 530 };
export const BALL_RADIUS = 7;
export const BRICK_SIZE: Size = { width: 43, height: 21 };
export const MAX_BOUNCE_ANGLE = Math.PI / 3;

const FIRST_BRICK_CENTER: Point = { x: 39, y: 82 };
const BRICK_GAP = 4;

/** A rectangle, positioned by its center. */
export type Box = Point & Size;

export interface Ball extends Point {
  /** A unit vector. */
  heading: Point;
  distanceSinceBounce: number;
}

/** `angle` is in radians, clockwise from straight up. */
export function createHeading(angle: number): Point {
  return { x: Math.sin(angle), y: -Math.cos(angle) };
}

export function getBrickBox({ column, row }: Cell): Box {
  return {
    x: FIRST_BRICK_CENTER.x + column * (BRICK_SIZE.width + BRICK_GAP),
    y: FIRST_BRICK_CENTER.y + row * (BRICK_SIZE.height + BRICK_GAP),
    ...BRICK_SIZE,
  };
}

/** The penetration depth of a circle's bounding square into `box`, on each axis. */
function getOverlap(center: Point, radius: number, box: Box): Point {
  return {
    x: box.width / 2 + radius - Math.abs(center.x - box.x),
    y: box.height / 2 + radius - Math.abs(center.y - box.y),
  };
}

export function intersectsBox(center: Point, radius: number, box: Box): boolean {
  const overlap = getOverlap(center, radius, box);
  return overlap.x > 0 && overlap.y > 0;
}

/** Moves `ball` by `distance`, and reflects it off the side and top walls. */
export function moveBall(ball: Ball, distance: number): Ball {
  const targetX = ball.x + ball.heading.x * distance;
  const targetY = ball.y + ball.heading.y * distance;
  const x = clampValue(targetX, FIELD.left + BALL_RADIUS, FIELD.right - BALL_RADIUS);
  const y = Math.max(targetY, FIELD.top + BALL_RADIUS);
  const heading = {
    x: x === targetX ? ball.heading.x : -ball.heading.x,
    y: y === targetY ? ball.heading.y : -ball.heading.y,
  };
  const hasBounced = x !== targetX || y !== targetY;
  return {
    x,
    y,
    heading,
    distanceSinceBounce: hasBounced ? 0 : ball.distanceSinceBounce + distance,
  };
}

/** Pushes `ball` out through the nearest face of `box`, heading away from that face. */
export function bounceOffBox(ball: Ball, box: Box): Ball {
  const overlap = getOverlap(ball, BALL_RADIUS, box);
  const axis = overlap.x < overlap.y ? 'x' : 'y';
  const sign = ball[axis] < box[axis] ? -1 : 1;
  return {
    ...ball,
    [axis]: ball[axis] + sign * overlap[axis],
    heading: { ...ball.heading, [axis]: sign * Math.abs(ball.heading[axis]) },
    distanceSinceBounce: 0,
  };
}

/** The bounce angle is proportional to the ball's offset from the paddle's center. */
export function bounceOffPaddle(ball: Ball, paddle: Box): Ball {
  const offsetRatio = clampValue((ball.x - paddle.x) / (paddle.width / 2), -1, 1);
  return {
    ...ball,
    heading: createHeading(offsetRatio * MAX_BOUNCE_ANGLE),
    distanceSinceBounce: 0,
  };
}
