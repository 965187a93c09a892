import { addDraw, publishResult } from '../dev/memoryApi/draws';
import type { PlayerDraw } from '../src/store/api/generatedApi';
import { advanceClock, advanceTimers, launchApp, pressControl } from './appSteps';
import { createSignedInPhone, type TestPhone } from './testPhone';

/** A signed-in phone with 10 tickets, whose API serves one draw that closes in an hour. */
export async function createDrawPhone(drawOverrides: Partial<PlayerDraw> = {}) {
  const phone = await createSignedInPhone();
  phone.api.home.user.ticketBalance = 10;
  return { ...phone, draw: addDraw(phone.api, drawOverrides) };
}

type DrawPhone = Awaited<ReturnType<typeof createDrawPhone>>;

export async function openPrizes(phone: TestPhone, sectionName: string) {
  await launchApp(phone);
  await pressControl('Prizes', 'tab');
  await pressControl(sectionName, 'tab');
}

/** Passes the closing time and publishes the result, without a socket event. */
export async function endDrawWithoutEvent(phone: DrawPhone) {
  await advanceClock(phone, 3_600);
  publishResult(phone.draw);
}

export async function waitForResultPoll() {
  await advanceTimers(6_000);
}
