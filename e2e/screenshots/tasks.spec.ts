import { advanceToNextNoon, callApi, type TestUser } from '../support/devServer';
import { playThroughApi } from '../support/games';
import type { Phone } from '../support/Phone';
import { createDraw, enterDraw } from '../support/prizes';
import { captureOffline, captureSection, captureState } from './support/capture';
import { seedContent, test } from './support/fixtures';
import { createPlayer } from './support/users';

/** Completes two tasks, and six of the ten minutes of a third. */
async function startTasks(player: TestUser) {
  await callApi(player, 'POST /mining/start');
  await callApi(player, 'POST /tasks/share');
  await playThroughApi(player, 'Gem Merge', 360);
}

async function captureHomeAndTasks(phone: Phone, state: string) {
  await captureSection(phone, `home-tasks-${state}`, "Today's tasks");
  await phone.getButton('See all').click();
  await captureState(phone, `tasks-${state}`, 'Tasks');
}

test.beforeEach(seedContent);

test('in progress, claimable and claimed', async ({ phone }) => {
  const player = await createPlayer();
  await startTasks(player);
  await phone.launchAs(player);
  await captureHomeAndTasks(phone, 'in-progress');
  await captureOffline(phone, 'tasks-offline');

  await phone.getButton(/^Claim: Mine once/).click();
  await captureState(phone, 'tasks-claimed', 'Claimed');
});

test('all done', async ({ phone }) => {
  const player = await createPlayer('Maximiliana_Woodward', { xpBalance: 1_234_000 });
  await startTasks(player);
  await playThroughApi(player, 'Sky Stack', 600);
  await enterDraw(player, await createDraw({ prizeTitle: 'Quick draw' }), 1);
  for (const task of (await callApi(player, 'GET /tasks')).items) {
    await callApi(player, `POST /tasks/${task.id}/claim`);
  }
  await phone.launchAs(player);
  await captureHomeAndTasks(phone, 'all-done');
});

test('earlier days', async ({ phone }) => {
  const player = await createPlayer();
  await startTasks(player);
  await advanceToNextNoon();
  await callApi(player, 'POST /streak/claim');
  await phone.launchAs(player);
  await captureHomeAndTasks(phone, 'earlier');
});
