import type { ArenaRecord, LeaderboardWeek } from '../../src/store/api/generatedApi';
import { advanceServerClock, callApi, getServerTime, type TestUser } from './devServer';

const SECONDS_TO_NOON = 12 * 3600;

async function getCurrentWeek(user: TestUser): Promise<LeaderboardWeek> {
  return (await callApi(user, 'GET /leaderboard/weeks')).items[0];
}

export async function getSecondsToMondayNoon(user: TestUser) {
  const { endsAt } = await getCurrentWeek(user);
  const remainingMs = Date.parse(endsAt) - (await getServerTime()).getTime();
  return Math.ceil(remainingMs / 1000) + SECONDS_TO_NOON;
}

/** No one has a score or a team in a new week, whatever earlier tests did. */
export async function advanceToNextWeek(user: TestUser) {
  await advanceServerClock(await getSecondsToMondayNoon(user));
}

/** Returns the week's first arena, which repeating content may already have created. */
export async function ensureArena(operator: TestUser): Promise<ArenaRecord> {
  const { weekStart, arenas } = await getCurrentWeek(operator);
  return (
    arenas[0] ??
    callApi(operator, 'POST /operator/arenas', { name: 'Crystal Cup', weekStart, teamSize: 5 })
  );
}
