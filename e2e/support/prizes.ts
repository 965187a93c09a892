import type {
  DrawRequest,
  DropRequest,
  PublicDraw,
  PublicDrop,
} from '../../src/store/api/generatedApi';
import { callApi, createUser, getServerTime, type TestUser } from './devServer';
import type { Phone } from './Phone';

/** Creates a drop that is live for the next hour. */
export async function createDrop(overrides: Partial<DropRequest>): Promise<PublicDrop> {
  return callApi(await createUser({ role: 'operator' }), 'POST /operator/drops', {
    currency: 'xp',
    amount: 25,
    quantity: 50,
    opensAt: await getServerTime(),
    closesAt: await getServerTime(3600),
    ...overrides,
  });
}

/** A drop is the one source of earned XP whose amount a test can choose freely. */
export async function earnXp(player: TestUser, amount: number) {
  const closesAt = (await getServerTime(60)).toISOString();
  const drop = await createDrop({ title: 'Flash drop', amount, quantity: 1, closesAt });
  await callApi(player, `POST /drops/${drop.id}/grab`);
}

/** Creates a draw that is open for the next hour. */
export async function createDraw(overrides: Partial<DrawRequest>): Promise<PublicDraw> {
  return callApi(await createUser({ role: 'operator' }), 'POST /operator/draws', {
    prizeXp: 2500,
    ticketCost: 3,
    maxEntriesPerUser: 10,
    closesAt: await getServerTime(3600),
    ...overrides,
  });
}

export async function enterDraw(user: TestUser, draw: PublicDraw, entryCount: number) {
  await callApi(user, `POST /draws/${draw.id}/enter`, { entryCount });
}

export async function openPrizes(phone: Phone, user: TestUser, sectionName: string) {
  await phone.launchAs(user);
  await phone.getTab('Prizes').click();
  await phone.getTab(sectionName).click();
}
