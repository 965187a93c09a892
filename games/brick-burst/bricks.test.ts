import { type Brick, createBricks, hitBrick } from './bricks';

function createBrick(column: number, overrides: Partial<Brick> = {}): Brick {
  return { column, row: 0, hitPoints: 1, isExplosive: false, ...overrides };
}

function sumHitPoints(level: number): number {
  return createBricks(level).reduce((sum, brick) => sum + brick.hitPoints, 0);
}

const EXPLOSIVE_BRICK = createBrick(0, { isExplosive: true });

test('a hit on a plain brick destroys only that brick', () => {
  const target = createBrick(0);

  expect(hitBrick([target, createBrick(1)], target).bricks).toEqual([createBrick(1)]);
});

test('an armored brick survives its first hit', () => {
  const target = createBrick(0, { hitPoints: 2 });

  expect(hitBrick([target], target).bricks).toEqual([createBrick(0)]);
});

test('an explosion destroys only the adjacent bricks', () => {
  const bricks = [EXPLOSIVE_BRICK, createBrick(1, { hitPoints: 2 }), createBrick(2)];

  expect(hitBrick(bricks, EXPLOSIVE_BRICK).bricks).toEqual([createBrick(2)]);
});

test('an explosion triggers an adjacent explosive brick', () => {
  const bricks = [EXPLOSIVE_BRICK, createBrick(1, { isExplosive: true }), createBrick(2)];

  expect(hitBrick(bricks, EXPLOSIVE_BRICK).bricks).toEqual([]);
});

test('a repeated layout takes more hits', () => {
  expect(sumHitPoints(7)).toBeGreaterThan(sumHitPoints(1));
});
