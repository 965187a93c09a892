import {
  BASE_LENGTH,
  createTower,
  dropBlock,
  getSlideAxis,
  getSlideOffset,
  getSlideSpeed,
  GROWTH_LENGTH,
  MAX_SLIDE_SPEED,
  PERFECT_TOLERANCE,
  SLIDE_AMPLITUDE,
  type Tower,
} from './rules';

function buildTower(...offsets: number[]): Tower {
  return offsets.reduce((tower, offset) => dropBlock(tower, offset).tower, createTower());
}

describe('dropBlock', () => {
  test('keeps the part that overlaps the block below', () => {
    expect(buildTower(30).topBlock.x).toEqual({ center: 15, length: 70 });
  });

  test.each([
    { offset: 30, center: 65 },
    { offset: -30, center: -65 },
  ])('slices off the overhang at offset $offset', ({ offset, center }) => {
    expect(dropBlock(createTower(), offset)).toMatchObject({
      overhang: { x: { center, length: 30 } },
    });
  });

  test('aligns a drop within the tolerance', () => {
    expect(buildTower(PERFECT_TOLERANCE).topBlock).toEqual(createTower().topBlock);
  });

  test('misses when nothing overlaps', () => {
    expect(dropBlock(buildTower(60, 0), 40).outcome).toBe('missed');
  });

  test('cannot miss on the first floor', () => {
    expect(dropBlock(createTower(), SLIDE_AMPLITUDE).outcome).toBe('sliced');
  });

  test('scores 1 for a sliced block', () => {
    expect(buildTower(30).score).toBe(1);
  });

  test('scores more for each perfect drop in a streak', () => {
    expect(buildTower(0, 0, 0).score).toBe(2 + 3 + 4);
  });

  test('ends the streak at a sliced block', () => {
    expect(buildTower(0, 0, 30).perfectStreak).toBe(0);
  });

  test('grows the block during a streak of three or more', () => {
    expect(buildTower(30, 30, 0, 0, 0).topBlock.x.length).toBe(70 + GROWTH_LENGTH);
  });

  test('never grows the block beyond the base', () => {
    expect(buildTower(0, 0, 0).topBlock.x.length).toBe(BASE_LENGTH);
  });
});

describe('the sliding block', () => {
  test('alternates between the axes', () => {
    expect([buildTower(), buildTower(0), buildTower(0, 0)].map(getSlideAxis)).toEqual([
      'x',
      'z',
      'x',
    ]);
  });

  test('reverses at the far end', () => {
    const elapsedSeconds = (2 * SLIDE_AMPLITUDE + 10) / getSlideSpeed(0);

    expect(getSlideOffset(createTower(), elapsedSeconds)).toBeCloseTo(SLIDE_AMPLITUDE - 10);
  });

  test('is faster on higher floors', () => {
    expect(getSlideSpeed(10)).toBeGreaterThan(getSlideSpeed(0));
  });

  test('has a maximum speed', () => {
    expect(getSlideSpeed(1000)).toBe(MAX_SLIDE_SPEED);
  });
});
