import { buildPlayer } from '../dev/memoryApi/players';
import { createErrorResponse } from '../dev/memoryApi/routes';
import type { PlayerDetail, PlayerSearchResult } from '../src/store/api/generatedApi';
import { launchApp, pressControl } from './appSteps';
import { createSignedInPhone, type TestPhone } from './testPhone';

/** A signed-in phone whose API serves one player. */
export async function createConsolePhone(playerOverrides: Partial<PlayerDetail> = {}) {
  const phone = await createSignedInPhone();
  const player = buildPlayer(playerOverrides);
  phone.api.handlers['GET /operator/players'] = (): PlayerSearchResult => ({
    items: [player],
    isTruncated: false,
  });
  phone.api.handlers['GET /operator/players/:id'] = ({ id }) =>
    id === player.id ? player : createErrorResponse(404, 'not_found');
  return { ...phone, player };
}

export type ConsolePhone = Awaited<ReturnType<typeof createConsolePhone>>;

/** Launches the app as an operator. */
export async function openConsole(phone: TestPhone) {
  phone.api.home.user.role = 'operator';
  await launchApp(phone);
  await pressControl('Profile');
  await pressControl(/^Operator console/);
}

export async function openPlayer(phone: ConsolePhone) {
  await openConsole(phone);
  await pressControl('Players');
  await pressControl(new RegExp(`^${phone.player.displayName}`));
}
