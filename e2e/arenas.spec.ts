import { advanceToNextWeek, ensureArena, getSecondsToMondayNoon } from './support/arenas';
import { callApi, createReturningUser, createUser, type TestUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { earnXp } from './support/prizes';

let arenaId: string;
let founder: TestUser;

async function openArena(phone: Phone, player: TestUser) {
  await phone.launchAs(player);
  await phone.getTab('Arena').click();
}

async function createTeam() {
  await callApi(founder, 'POST /teams', { arenaId, name: 'Night Owls' });
}

async function winWeekAndClaim(phone: Phone) {
  await createTeam();
  await openArena(phone, founder);
  await phone.advanceClocks(await getSecondsToMondayNoon(founder));
  await phone.getButton(/You won 600 XP/).click();
  await phone.getButton('Claim weekly reward').click();
}

test.beforeEach(async () => {
  const operator = await createUser({ role: 'operator' });
  await advanceToNextWeek(operator);
  arenaId = (await ensureArena(operator)).id;
  founder = await createReturningUser();
  await earnXp(founder, 120);
});

test('the first team of the week ranks first', async ({ phone }) => {
  await openArena(phone, founder);

  await phone.getButton('Create a team').first().click();
  await phone.getLabelled('Team name').fill('Night Owls');
  await phone.getButton('Create team').click();

  await expect(phone.getText('Your team · 1st of 1')).toBeVisible();
});

test("joining a team adds the week's earlier XP to its score", async ({ phone }) => {
  await createTeam();
  const teammate = await createReturningUser();
  await earnXp(teammate, 45);
  await openArena(phone, teammate);

  await phone.getButton('Join a team').click();
  await phone.getButton('Join Night Owls').click();
  await phone.getButton('Join team').click();

  await expect(phone.getLabelled('165 XP')).toBeVisible();
});

test('the top player of the top team claims both rewards at once', async ({ phone }) => {
  await winWeekAndClaim(phone);

  await expect(phone.getText('You claimed 600 XP')).toBeVisible();
});

test('a claimed reward leaves the Arena tab', async ({ phone }) => {
  await winWeekAndClaim(phone);

  await phone.getButton('Back').click();

  await expect(phone.getText('Weekly leaderboard')).toBeVisible();
  await expect(phone.getText('You won 600 XP')).toHaveCount(0);
});
