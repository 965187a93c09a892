import type { Point } from '../shared/rules/geometry';
import {
  type Ball,
  BALL_RADIUS,
  bounceOffBox,
  bounceOffPaddle,
  type Box,
  createHeading,
  FIELD,
  intersectsBox,
  MAX_BOUNCE_ANGLE,
  moveBall,
} from './physics';

const BOX: Box = { x: 100, y: 100, width: 40, height: 20 };
const UP_RIGHT: Point = { x: 0.6, y: -0.8 };
const UP_LEFT: Point = { x: -0.6, y: -0.8 };
const DOWN_RIGHT: Point = { x: 0.6, y: 0.8 };

function createBall(x: number, y: number, heading = UP_RIGHT): Ball {
  return { x, y, heading, distanceSinceBounce: 0 };
}

test('a ball moves along its heading', () => {
  expect(moveBall(createBall(100, 100), 10)).toMatchObject({ x: 106, y: 92 });
});

test('a side wall reflects the ball horizontally', () => {
  expect(moveBall(createBall(FIELD.right - BALL_RADIUS, 100), 2).heading).toEqual(UP_LEFT);
});

test('the top wall reflects the ball vertically', () => {
  expect(moveBall(createBall(100, FIELD.top + BALL_RADIUS), 2).heading).toEqual(DOWN_RIGHT);
});

test('the bottom face of a box reflects the ball vertically', () => {
  expect(bounceOffBox(createBall(100, 116), BOX).heading).toEqual(DOWN_RIGHT);
});

test('the side face of a box reflects the ball horizontally', () => {
  expect(bounceOffBox(createBall(74, 100), BOX).heading).toEqual(UP_LEFT);
});

test('a bounce leaves the ball outside the box', () => {
  expect(intersectsBox(bounceOffBox(createBall(100, 115), BOX), BALL_RADIUS, BOX)).toBe(false);
});

test('the center of the paddle sends the ball straight up', () => {
  expect(bounceOffPaddle(createBall(100, 85, DOWN_RIGHT), BOX).heading).toEqual({ x: 0, y: -1 });
});

test('the tip of the paddle sends the ball off at the maximum angle', () => {
  expect(bounceOffPaddle(createBall(125, 85, DOWN_RIGHT), BOX).heading).toEqual(
    createHeading(MAX_BOUNCE_ANGLE),
  );
});
