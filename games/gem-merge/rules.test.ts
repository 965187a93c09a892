import { type Board, createBoard, hasLegalMove, slideBoard, spawnGem } from './rules';

/** Each string is a row, each digit a tier, and `.` an empty cell. */
function parseBoard(...rows: string[]): Board {
  return rows
    .flatMap((tiers, row) =>
      [...tiers].map((tier, column) => ({ column, row, tier: Number(tier) })),
    )
    .filter(gem => gem.tier > 0);
}

const BLOCKED_BOARD = parseBoard('1212', '2121', '1212', '2121');

describe('slideBoard', () => {
  test.each([
    { direction: 'left', expected: { column: 0, row: 1 } },
    { direction: 'right', expected: { column: 3, row: 1 } },
    { direction: 'up', expected: { column: 2, row: 0 } },
    { direction: 'down', expected: { column: 2, row: 3 } },
  ] as const)('slides a gem $direction to the edge', ({ direction, expected }) => {
    expect(slideBoard(parseBoard('....', '..1.'), direction).board).toMatchObject([expected]);
  });

  test.each([
    { rule: 'merges equal gems across a gap', row: '1..1', expected: '2...' },
    { rule: 'keeps different gems apart', row: '.1.2', expected: '12..' },
    { rule: 'merges a gem only once', row: '112.', expected: '22..' },
    { rule: 'merges the pair nearest the edge', row: '111.', expected: '21..' },
    { rule: 'merges two pairs in one row', row: '1111', expected: '22..' },
    { rule: 'does not merge through another gem', row: '121.', expected: '121.' },
  ])('$rule', ({ row, expected }) => {
    expect(slideBoard(parseBoard(row), 'left').board).toEqual(parseBoard(expected));
  });

  test('scores the value of each merged gem', () => {
    expect(slideBoard(parseBoard('1133'), 'left').points).toBe(4 + 16);
  });

  test('reports no moves for a blocked slide', () => {
    expect(slideBoard(parseBoard('12..'), 'left').moves).toEqual([]);
  });

  test('does not mutate its input', () => {
    const board = parseBoard('11..');

    slideBoard(board, 'left');

    expect(board).toEqual(parseBoard('11..'));
  });
});

describe('spawning', () => {
  test('a new board has two gems in different cells', () => {
    expect(createBoard(() => 0)).toEqual(parseBoard('22..'));
  });

  test('a full board gets no gem', () => {
    expect(spawnGem(BLOCKED_BOARD, () => 0)).toEqual(BLOCKED_BOARD);
  });

  test('tier 2 becomes more likely as the highest tier rises', () => {
    const spawnedTiers = ['1', '9'].map(row => spawnGem(parseBoard(row), () => 0.2)[1]?.tier);

    expect(spawnedTiers).toEqual([1, 2]);
  });
});

describe('hasLegalMove', () => {
  test('is false for a full board without equal neighbors', () => {
    expect(hasLegalMove(BLOCKED_BOARD)).toBe(false);
  });

  test('is true for a full board with equal neighbors', () => {
    expect(hasLegalMove(parseBoard('3212', '3121', '1212', '2121'))).toBe(true);
  });
});
