import { ARENA, createArenaHandlers } from '../dev/memoryApi/arenas';
import { createLeaderboardHandlers } from '../dev/memoryApi/leaderboards';
import { launchApp, pressControl } from './appSteps';
import { createSignedInPhone, type TestPhone } from './testPhone';

export async function createArenaPhone({ arenas = [ARENA], ownRank, reward = null } = {}) {
  const phone = await createSignedInPhone();
  Object.assign(
    phone.api.handlers,
    createArenaHandlers(arenas),
    createLeaderboardHandlers(phone.api, { arenas, ownRank, reward }),
  );
  return phone;
}

export async function openArena(phone: TestPhone) {
  await launchApp(phone);
  await pressControl('Arena', 'tab');
}

export async function openLeaderboard(phone: TestPhone) {
  await openArena(phone);
  await pressControl(/Weekly leaderboard/);
}

export async function openPreviousWeek(phone: TestPhone) {
  await openLeaderboard(phone);
  await pressControl('Change week: This week');
  await pressControl(/Last week/, 'radio');
}
