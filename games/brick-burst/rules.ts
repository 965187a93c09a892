import { clampValue, type Point } from '../shared/rules/geometry';
import { pickRandomItem, type RandomSource } from '../shared/rules/random';
import { type Brick, createBricks, hitBrick } from './bricks';
import {
  type Ball,
  BALL_RADIUS,
  bounceOffBox,
  bounceOffPaddle,
  type Box,
  createHeading,
  FIELD,
  getBrickBox,
  intersectsBox,
  moveBall,
} from './physics';

export const POWER_UP_RADIUS = 15;
export const MAX_LIFE_COUNT = 5;
export const MAX_BALL_SPEED = 540;

/** Short enough that the fastest ball moves a fraction of its radius per step. */
const STEP_SECONDS = 1 / 240;
const BRICK_POINTS = 10;
const LEVEL_POINTS = 100;
const PADDLE = { y: 470, width: 82, height: 14 };
const WIDE_PADDLE_WIDTH = 124;
const BASE_BALL_SPEED = 280;
const BALL_SPEED_PER_LEVEL = 20;
const BALL_ACCELERATION = 2;
const LAUNCH_ANGLE = 0.2;
const MULTI_BALL_ANGLES = [-0.5, 0.5];
const POWER_UP_PROBABILITY = 0.16;
const POWER_UP_SPEED = 130;
const WIDE_PADDLE_SECONDS = 12;

export type PowerUpKind = 'multiBall' | 'widePaddle' | 'extraLife';

/** Repeated entries are more likely. */
const POWER_UP_KINDS: readonly PowerUpKind[] = [
  'multiBall',
  'multiBall',
  'multiBall',
  'widePaddle',
  'widePaddle',
  'widePaddle',
  'extraLife',
];

export interface PowerUp extends Point {
  kind: PowerUpKind;
}

export type BrickEvent =
  | { type: 'brickDamaged' | 'brickDestroyed'; brick: Brick }
  | { type: 'powerUpCollected'; powerUp: PowerUp }
  | { type: 'lifeLost' | 'levelCleared' };

export interface BrickState {
  level: number;
  /** Zero ends the game. */
  lifeCount: number;
  score: number;
  paddleX: number;
  widePaddleSeconds: number;
  secondsSinceLaunch: number;
  /** Empty while the next ball rests on the paddle. */
  balls: readonly Ball[];
  bricks: readonly Brick[];
  powerUps: readonly PowerUp[];
  /** The events of the last call of `advanceGame`. */
  events: readonly BrickEvent[];
}

export function createBrickState(): BrickState {
  return {
    level: 1,
    lifeCount: 3,
    score: 0,
    paddleX: (FIELD.left + FIELD.right) / 2,
    widePaddleSeconds: 0,
    secondsSinceLaunch: 0,
    balls: [],
    bricks: createBricks(1),
    powerUps: [],
    events: [],
  };
}

export function getPaddleBox(state: BrickState): Box {
  const width = state.widePaddleSeconds > 0 ? WIDE_PADDLE_WIDTH : PADDLE.width;
  const x = clampValue(state.paddleX, FIELD.left + width / 2, FIELD.right - width / 2);
  return { ...PADDLE, x, width };
}

export function getBallSpeed({ level, secondsSinceLaunch }: BrickState): number {
  const speed =
    BASE_BALL_SPEED + level * BALL_SPEED_PER_LEVEL + secondsSinceLaunch * BALL_ACCELERATION;
  return Math.min(speed, MAX_BALL_SPEED);
}

export function canLaunchBall(state: BrickState): boolean {
  return state.balls.length === 0 && state.lifeCount > 0;
}

export function createBallOnPaddle(state: BrickState, angle = LAUNCH_ANGLE): Ball {
  const { x, y, height } = getPaddleBox(state);
  return {
    x,
    y: y - height / 2 - BALL_RADIUS,
    heading: createHeading(angle),
    distanceSinceBounce: 0,
  };
}

export function launchBall(state: BrickState): BrickState {
  return canLaunchBall(state) ? { ...state, balls: [createBallOnPaddle(state)] } : state;
}

function addEvent(state: BrickState, event: BrickEvent): BrickState {
  return { ...state, events: [...state.events, event] };
}

function applyBrickHit(state: BrickState, target: Brick, random: RandomSource): BrickState {
  const { bricks, destroyedBricks } = hitBrick(state.bricks, target);
  if (destroyedBricks.length === 0) {
    return addEvent({ ...state, bricks }, { type: 'brickDamaged', brick: target });
  }
  const kind = random() < POWER_UP_PROBABILITY ? pickRandomItem(POWER_UP_KINDS, random) : undefined;
  const { x, y } = getBrickBox(target);
  const events = destroyedBricks.map((brick): BrickEvent => ({ type: 'brickDestroyed', brick }));
  return {
    ...state,
    bricks,
    score: state.score + destroyedBricks.length * BRICK_POINTS,
    powerUps: kind ? [...state.powerUps, { x, y, kind }] : state.powerUps,
    events: [...state.events, ...events],
  };
}

function stepBalls(state: BrickState, seconds: number, random: RandomSource): BrickState {
  const paddle = getPaddleBox(state);
  const balls: Ball[] = [];
  let nextState = state;
  for (const previousBall of state.balls) {
    const ball = moveBall(previousBall, getBallSpeed(state) * seconds);
    const target = nextState.bricks.find(brick =>
      intersectsBox(ball, BALL_RADIUS, getBrickBox(brick)),
    );
    if (target) {
      nextState = applyBrickHit(nextState, target, random);
      balls.push(bounceOffBox(ball, getBrickBox(target)));
    } else if (ball.heading.y > 0 && intersectsBox(ball, BALL_RADIUS, paddle)) {
      balls.push(bounceOffPaddle(ball, paddle));
    } else if (ball.y < FIELD.bottom) {
      balls.push(ball);
    }
  }
  return { ...nextState, balls };
}

function applyPowerUp(state: BrickState, kind: PowerUpKind): BrickState {
  switch (kind) {
    case 'multiBall': {
      const extraBalls = MULTI_BALL_ANGLES.map(angle => createBallOnPaddle(state, angle));
      return { ...state, balls: [...state.balls, ...extraBalls] };
    }
    case 'widePaddle':
      return { ...state, widePaddleSeconds: WIDE_PADDLE_SECONDS };
    case 'extraLife':
      return { ...state, lifeCount: Math.min(state.lifeCount + 1, MAX_LIFE_COUNT) };
  }
}

function stepPowerUps(state: BrickState, seconds: number): BrickState {
  const powerUps: PowerUp[] = [];
  let nextState = state;
  for (const previousPowerUp of state.powerUps) {
    const powerUp = { ...previousPowerUp, y: previousPowerUp.y + POWER_UP_SPEED * seconds };
    if (intersectsBox(powerUp, POWER_UP_RADIUS, getPaddleBox(state))) {
      nextState = addEvent(applyPowerUp(nextState, powerUp.kind), {
        type: 'powerUpCollected',
        powerUp,
      });
    } else if (powerUp.y < FIELD.bottom) {
      powerUps.push(powerUp);
    }
  }
  return { ...nextState, powerUps };
}

function stepTimers(state: BrickState, seconds: number): BrickState {
  return {
    ...state,
    secondsSinceLaunch: state.secondsSinceLaunch + seconds,
    widePaddleSeconds: Math.max(state.widePaddleSeconds - seconds, 0),
  };
}

function resetPaddleAndBalls(state: BrickState): BrickState {
  return { ...state, balls: [], powerUps: [], secondsSinceLaunch: 0, widePaddleSeconds: 0 };
}

function resolveOutcome(state: BrickState): BrickState {
  if (state.bricks.length === 0) {
    const level = state.level + 1;
    const score = state.score + state.level * LEVEL_POINTS;
    const nextState = resetPaddleAndBalls({ ...state, level, score, bricks: createBricks(level) });
    return addEvent(nextState, { type: 'levelCleared' });
  }
  if (state.balls.length === 0) {
    const nextState = resetPaddleAndBalls({ ...state, lifeCount: state.lifeCount - 1 });
    return addEvent(nextState, { type: 'lifeLost' });
  }
  return state;
}

/** Simulates `deltaSeconds` in short steps, so collisions do not depend on the frame rate. */
export function advanceGame(
  state: BrickState,
  deltaSeconds: number,
  random: RandomSource,
): BrickState {
  const stepCount = Math.ceil(deltaSeconds / STEP_SECONDS);
  const seconds = deltaSeconds / stepCount;
  let nextState: BrickState = { ...state, events: [] };
  for (let step = 0; step < stepCount && nextState.balls.length > 0; step += 1) {
    nextState = stepTimers(nextState, seconds);
    nextState = stepBalls(nextState, seconds, random);
    nextState = stepPowerUps(nextState, seconds);
    nextState = resolveOutcome(nextState);
  }
  return nextState;
}
