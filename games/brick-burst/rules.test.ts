import { createRange } from '../shared/rules/arrays';
import { createBricks } from './bricks';
import { type Ball, FIELD, getBrickBox } from './physics';
import {
  advanceGame,
  type BrickState,
  createBrickState,
  getBallSpeed,
  getPaddleBox,
  launchBall,
  MAX_BALL_SPEED,
  MAX_LIFE_COUNT,
  type PowerUpKind,
} from './rules';

const PADDLE = getPaddleBox(createBrickState());

function createFallingBall(x: number, y: number): Ball {
  return { x, y, heading: { x: 0, y: 1 }, distanceSinceBounce: 0 };
}

function simulateGame(
  overrides: Partial<BrickState>,
  seconds: number,
  randomValue = 0.9,
): BrickState {
  return advanceGame(
    { ...launchBall(createBrickState()), ...overrides },
    seconds,
    () => randomValue,
  );
}

function collectPowerUp(kind: PowerUpKind, overrides: Partial<BrickState> = {}): BrickState {
  return simulateGame({ ...overrides, powerUps: [{ x: PADDLE.x, y: PADDLE.y, kind }] }, 0.01);
}

describe('the paddle', () => {
  test('stays inside the field', () => {
    const { x, width } = getPaddleBox({ ...createBrickState(), paddleX: -500 });

    expect(x - width / 2).toBe(FIELD.left);
  });

  test('returns the fastest ball during a long frame', () => {
    const balls = [createFallingBall(PADDLE.x, PADDLE.y - 20)];

    expect(simulateGame({ balls, level: 100 }, 0.1).balls).toMatchObject([{ heading: { y: -1 } }]);
  });
});

describe('the ball', () => {
  test.each([0, 90, 180, 270, 360])('scores when first launched from x=%i', paddleX => {
    expect(simulateGame(launchBall({ ...createBrickState(), paddleX }), 2).score).toBeGreaterThan(
      0,
    );
  });

  test('cannot be launched while one is in play', () => {
    const state = simulateGame({}, 0.1);

    expect(launchBall(state).balls).toEqual(state.balls);
  });

  test('cannot be launched without a life', () => {
    expect(launchBall({ ...createBrickState(), lifeCount: 0 }).balls).toEqual([]);
  });

  test('is faster on a higher level', () => {
    expect(getBallSpeed({ ...createBrickState(), level: 2 })).toBeGreaterThan(
      getBallSpeed(createBrickState()),
    );
  });

  test('has a maximum speed', () => {
    expect(getBallSpeed({ ...createBrickState(), level: 100 })).toBe(MAX_BALL_SPEED);
  });

  test('takes the same path at 60 and 120 Hz', () => {
    const simulateFrames = (frameRate: number): BrickState =>
      createRange(frameRate * 1.5).reduce(
        state => simulateGame(state, 1 / frameRate),
        launchBall(createBrickState()),
      );

    expect(simulateFrames(120)).toEqual(simulateFrames(60));
  });
});

describe('lives and levels', () => {
  const missedBall = createFallingBall(30, FIELD.bottom - 1);

  test('missing the last ball costs a life', () => {
    expect(simulateGame({ balls: [missedBall] }, 0.1).lifeCount).toBe(2);
  });

  test('missing one of two balls costs no life', () => {
    expect(simulateGame({ balls: [missedBall, createFallingBall(30, 300)] }, 0.1).lifeCount).toBe(
      3,
    );
  });

  test('destroying the last brick starts the next level', () => {
    const brick = { column: 3, row: 3, hitPoints: 1, isExplosive: false };
    const { x, y } = getBrickBox(brick);

    const state = simulateGame({ bricks: [brick], balls: [createFallingBall(x, y - 20)] }, 0.1);

    expect(state).toMatchObject({ level: 2, bricks: createBricks(2), balls: [] });
  });
});

describe('power-ups', () => {
  test.each([
    { randomValue: 0, expectedCount: 1 },
    { randomValue: 0.9, expectedCount: 0 },
  ])(
    'a destroyed brick drops $expectedCount at random value $randomValue',
    ({ randomValue, expectedCount }) => {
      expect(simulateGame({}, 1.2, randomValue).powerUps).toHaveLength(expectedCount);
    },
  );

  test('multiBall adds two balls', () => {
    expect(collectPowerUp('multiBall').balls).toHaveLength(3);
  });

  test('widePaddle widens the paddle', () => {
    expect(getPaddleBox(collectPowerUp('widePaddle')).width).toBeGreaterThan(PADDLE.width);
  });

  test('widePaddle expires', () => {
    expect(getPaddleBox(simulateGame({ widePaddleSeconds: 0.1 }, 0.2)).width).toBe(PADDLE.width);
  });

  test('extraLife adds a life', () => {
    expect(collectPowerUp('extraLife').lifeCount).toBe(4);
  });

  test('extraLife does not exceed the maximum', () => {
    expect(collectPowerUp('extraLife', { lifeCount: MAX_LIFE_COUNT }).lifeCount).toBe(
      MAX_LIFE_COUNT,
    );
  });
});
