import type { DailyTask } from '../../src/store/api/generatedApi';
import {
  advanceToNextNoon,
  callApi,
  createReturningUser,
  type TestUser,
} from '../support/devServer';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createMissingGames, playThroughApi } from '../support/games';
import type { Phone } from '../support/Phone';
import { createDraw, enterDraw } from '../support/prizes';
import { createTask } from '../support/tasks';

const TASKS = [
  { title: 'Play 10 minutes', kind: 'playMinutes', target: 10, xpReward: 30 },
  { title: 'Mine once', kind: 'mineOnce', target: 1, xpReward: 10, ticketReward: 2 },
  { title: 'Share your code', kind: 'share', target: 1, xpReward: 20 },
  { title: 'Enter a draw', kind: 'enterDraw', target: 1, xpReward: 15, ticketReward: 1 },
] as const;

async function listTasks(player: TestUser): Promise<DailyTask[]> {
  return (await callApi(player, 'GET /tasks')).items;
}

/** The player has mined, shared and played for six minutes. */
async function createPlayerWithTasks(xpBalance: number) {
  const player = await createReturningUser({ xpBalance, ticketBalance: 12 });
  if ((await listTasks(player)).length === 0) {
    for (const task of TASKS) {
      await createTask(task);
    }
  }
  await callApi(player, 'POST /mining/start');
  await callApi(player, 'POST /tasks/share');
  await playThroughApi(player, 'Gem Merge', 360);
  return player;
}

async function captureHomeAndTasks(phone: Phone, state: string) {
  await phone.getText("Today's tasks").evaluate(element => element.scrollIntoView());
  await phone.saveScreenshot(`home-tasks-${state}`);
  await phone.getButton('See all').click();
  await expect(phone.getText('Tasks')).toBeVisible();
  await phone.saveScreenshot(`tasks-${state}`);
}

test.beforeAll(createMissingGames);

test('in progress, claimable and claimed', async ({ phone }) => {
  await phone.launchAs(await createPlayerWithTasks(3390));
  await captureHomeAndTasks(phone, 'in-progress');

  await phone.setAirplaneMode(true);
  await expect(phone.getText("You're offline")).toBeVisible();
  await phone.saveScreenshot('tasks-offline');

  await phone.setAirplaneMode(false);
  await phone
    .getButton(/^Claim: /)
    .first()
    .click();
  await expect(phone.getText('Claimed')).toBeVisible();
  await phone.saveScreenshot('tasks-claimed');
});

test('all done', async ({ phone }) => {
  const player = await createPlayerWithTasks(1_234_000);
  await playThroughApi(player, 'Sky Stack', 3600);
  await enterDraw(player, await createDraw({ prizeTitle: 'Daily draw' }), 1);
  for (const task of await listTasks(player)) {
    await callApi(player, `POST /tasks/${task.id}/claim`);
  }
  await phone.launchAs(player);
  await captureHomeAndTasks(phone, 'all-done');
});

test('earlier days', async ({ phone }) => {
  const player = await createPlayerWithTasks(3390);
  await advanceToNextNoon();
  await createTask(TASKS[0]);
  await callApi(player, 'POST /streak/claim');
  await phone.launchAs(player);
  await captureHomeAndTasks(phone, 'earlier');
});

test('no tasks', async ({ phone, page }) => {
  // A database with demo data has tasks, so they are removed from the response.
  await page.route(`${API_URL}/home`, async route => {
    const response = await route.fetch();
    const home = await response.json();
    await route.fulfill({ response, json: { ...home, tasks: { ...home.tasks, items: [] } } });
  });
  await phone.launchAs(await createReturningUser());
  await captureHomeAndTasks(phone, 'empty');
  await page.unrouteAll({ behavior: 'wait' });
});
