import type {
  GameList,
  GameListing,
  GameReceipt,
  GameRecord,
  GameSessionSubmission,
  GameSessionTerms,
} from '../../src/store/api/generatedApi';
import type { RouteHandlers } from './routes';

export const GAME: GameRecord = {
  id: 'gem-merge',
  title: 'Gem Merge',
  url: '/games/gem-merge/index.html',
  coverUrl: null,
  xpPerMinute: 5,
  dailyXpCap: 50,
  active: true,
};

const SESSION_TERMS = {
  gameSessionId: 'session-1',
  gameTitle: GAME.title,
  xpPerMinute: GAME.xpPerMinute,
  dailyXpCap: GAME.dailyXpCap,
  minPaidSeconds: 60,
  maxCountedSeconds: 3600,
};

export function buildGame(overrides: Partial<GameListing> = {}): GameListing {
  return { ...GAME, xpEarnedToday: 0, bestScore: 0, lastPlayedAt: null, ...overrides };
}

export function buildGameList(items: GameListing[]): GameList {
  return { items, capsResetAt: '2027-01-07T00:00:00Z' };
}

export function buildTerms(overrides: Partial<GameSessionTerms> = {}): GameSessionTerms {
  return { ...SESSION_TERMS, gameUrl: GAME.url, xpEarnedToday: 0, ...overrides };
}

/** The receipt of two minutes of play. */
export function buildReceipt(overrides: Partial<GameReceipt> = {}): GameReceipt {
  return {
    ...SESSION_TERMS,
    gameId: GAME.id,
    startedAt: '2027-01-06T12:00:00Z',
    playedSeconds: 120,
    countedSeconds: 120,
    xpBeforeCap: 10,
    xpGranted: 10,
    score: 0,
    isPersonalBest: false,
    tasks: [],
    ...overrides,
  };
}

export function createGameHandlers(games: GameListing[]): RouteHandlers {
  let sessionCount = 0;
  return {
    'GET /games': () => buildGameList(games),
    'POST /games/:id/start': () => {
      sessionCount += 1;
      return buildTerms({ gameSessionId: `session-${sessionCount}` });
    },
    'POST /game-sessions': ({ body }) =>
      buildReceipt({ gameSessionId: (body as GameSessionSubmission).gameSessionId }),
  };
}
