import { createRefusal } from '../dev/memoryApi/routes';
import type { PlayerDetail, PlayerSearchResult } from '../src/store/api/generatedApi';
import { createSignedInPhone, launchApp, pressControl, type TestPhone } from './testPhone';

export function buildPlayer(overrides: Partial<PlayerDetail> = {}): PlayerDetail {
  return {
    id: 'user-2',
    displayName: 'Amara',
    email: 'amara@example.com',
    avatarKey: 'avatar-02',
    role: 'player',
    status: 'active',
    xpBalance: 3420,
    ticketBalance: 12,
    referralCode: 'K7QD92MX',
    suspensionReason: null,
    createdAt: '2027-01-06T09:00:00Z',
    erasesAt: null,
    referrer: null,
    referrals: { friendCount: 0, xpEarned: 0, ownProgressXp: null },
    maxAdjustmentAmount: 1_000_000,
    ...overrides,
  };
}

/** A signed-in phone whose API serves one player. */
export async function createConsolePhone(playerOverrides: Partial<PlayerDetail> = {}) {
  const phone = await createSignedInPhone();
  const player = buildPlayer(playerOverrides);
  phone.api.handlers['GET /operator/players'] = (): PlayerSearchResult => ({
    items: [player],
    isTruncated: false,
  });
  phone.api.handlers['GET /operator/players/:id'] = ({ id }) =>
    id === player.id ? player : createRefusal(404, 'not_found');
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
