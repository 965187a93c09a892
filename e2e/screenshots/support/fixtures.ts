import { advanceServerClock, callApi, getServerTime } from '../../support/devServer';
import { expect, test as baseTest } from '../../support/fixtures';

const WEDNESDAY = 3;

async function advanceToNextWednesday() {
  const now = await getServerTime();
  const dayCount = 7 + WEDNESDAY - now.getUTCDay();
  const midnightMs = new Date(now).setUTCHours(24 * dayCount, 0, 0, 0);
  await advanceServerClock(Math.ceil((midnightMs - now.getTime()) / 1000));
}

export interface ScreenshotOptions {
  fontScale: number;
}

/** Every test starts on a Wednesday, with an empty database. */
export const test = baseTest.extend<ScreenshotOptions & { emptyDatabase: void }>({
  fontScale: [1, { option: true }],
  phone: async ({ phone, fontScale }, provide) => {
    await phone.launchApp();
    await phone.page.evaluate(value => window.devControls.selectFontScale(value), fontScale);
    await provide(phone);
  },
  emptyDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      await callApi(null, 'DELETE /dev/data');
      await advanceToNextWednesday();
      await provide();
    },
    { auto: true },
  ],
});

/** Adds the games, catalogue, tasks, drops, draws and arena with which a new service starts. */
export async function seedContent() {
  await callApi(null, 'POST /dev/content');
}

export { expect };
