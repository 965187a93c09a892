import { secondsInHour } from 'date-fns/constants';

import type {
  DrawEntryReceipt,
  PlayerDraw,
  PlayerDrawList,
  PlayerDrawPage,
} from '../../src/store/api/generatedApi';
import { createErrorResponse, type RouteHandlers } from './routes';
import { getTimestamp, type MemoryState, postEntry } from './state';

/** The example in docs/rules/draws.md: attempt 0 yields 177, and attempt 1 yields 80. */
const EXAMPLE_DRAW = {
  id: '5b0f6c1e-8a52-4d0b-9c39-2f6f1d7e4a10',
  totalEntryCount: 412,
  seed: '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f',
  seedHash: '630dcd2966c4336691125448bbb25b4ff412a49c732db2c8abc1b8581bd710dd',
};

/** Adds a draw that is open for the next hour. */
export function addDraw(
  { clock, draws }: MemoryState,
  overrides: Partial<PlayerDraw> = {},
): PlayerDraw {
  const draw: PlayerDraw = {
    ...EXAMPLE_DRAW,
    prizeTitle: 'Weekend jackpot',
    prizeXp: 2_500,
    prizeTickets: null,
    ticketCost: 3,
    maxEntriesPerUser: 10,
    opensAt: getTimestamp(clock),
    closesAt: getTimestamp(clock, secondsInHour),
    endedAt: null,
    state: 'open',
    seed: null,
    attemptCount: 0,
    winningNumber: null,
    winnerId: null,
    winner: null,
    ownEntryCount: 0,
    ownNumbers: [],
    ...overrides,
  };
  draws.push(draw);
  return draw;
}

/** Ends `draw` with the example's result, won by another player. */
export function publishResult(draw: PlayerDraw, overrides: Partial<PlayerDraw> = {}): PlayerDraw {
  const result: Partial<PlayerDraw> = {
    ...EXAMPLE_DRAW,
    state: 'drawn',
    endedAt: draw.closesAt,
    attemptCount: 1,
    winningNumber: 177,
    winnerId: 'player-2',
    winner: { displayName: 'PixelFox', avatarKey: 'avatar-02' },
  };
  return Object.assign(draw, result, overrides);
}

function enterDraw(
  state: MemoryState,
  draw: PlayerDraw,
  entryCount: number,
): DrawEntryReceipt | Response {
  const cost = entryCount * draw.ticketCost;
  if (draw.state !== 'open' || getTimestamp(state.clock) >= draw.closesAt) {
    return createErrorResponse(422, 'draw_closed');
  }
  if (draw.ownEntryCount + entryCount > draw.maxEntriesPerUser) {
    return createErrorResponse(422, 'entry_limit_exceeded');
  }
  if (cost > state.home.user.ticketBalance) {
    return createErrorResponse(422, 'insufficient_tickets');
  }
  const newNumbers = {
    firstNumber: draw.totalEntryCount + 1,
    lastNumber: draw.totalEntryCount + entryCount,
  };
  draw.totalEntryCount += entryCount;
  draw.ownEntryCount += entryCount;
  draw.ownNumbers.push(newNumbers);
  return { ...draw, newNumbers, balances: postEntry(state, -cost, 'draw', 'ticket').balances };
}

export function createDrawHandlers(state: MemoryState): RouteHandlers {
  const findDraw = (id: string | undefined) => state.draws.find(draw => draw.id === id);
  return {
    'GET /draws': (): PlayerDrawList => ({
      items: state.draws.filter(({ endedAt }) => endedAt === null),
    }),
    'GET /draws/past': (): PlayerDrawPage => ({
      items: state.draws.filter(({ endedAt }) => endedAt !== null),
      nextCursor: null,
    }),
    'GET /draws/:id': ({ id }) => findDraw(id) ?? createErrorResponse(404, 'not_found'),
    'POST /draws/:id/enter': ({ id, body }) => {
      const draw = findDraw(id);
      return draw
        ? enterDraw(state, draw, Number(body.entryCount))
        : createErrorResponse(404, 'not_found');
    },
  };
}
