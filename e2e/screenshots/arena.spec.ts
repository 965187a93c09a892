import { advanceToNextWeek, earnXp, ensureArena } from '../support/arenas';
import {
  advanceServerClock,
  callApi,
  createReturningUser,
  createUser,
  sendRequest,
  type TestUser,
} from '../support/devServer';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const MEMBER_SCORES_BY_TEAM = {
  'Quartz Crew': { Amara: 3105, Ren: 2295, Sunniva: 980 },
  'Deep Diggers': { Ilse: 410, Kofi: 385, Bao_Bao: 240, Juniper: 190, Oskar: 75 },
  'The Midnight Marmots': { Wolfgang_the_Miner: 2880, LuckyLu: 2180 },
  'Gem Goblins': { Tomasz: 2640, Diego_R: 2135 },
  'Early Birds': { Noor: 2090, Priya: 2040 },
  'Solo Spark': { Marguerite_Moonlit: 2004 },
  'Night Owls': { MikaPlays: 2310, Zuri: 1720 },
};

/** Names are unique, so one that is taken gets a number. */
async function createScorer(operator: TestUser, name: string, score: number) {
  const player = await createReturningUser({ xpBalance: 1580, ticketBalance: 12 });
  const avatarKey = `avatar-${String(((score + name.length) % 12) + 1).padStart(2, '0')}`;
  for (const suffix of ['', '7', '21', '88', '99']) {
    if ((await sendRequest(player, 'PATCH /me', { displayName: name + suffix, avatarKey })).ok) {
      break;
    }
  }
  await earnXp(operator, player, score);
  return player;
}

async function createTeams(operator: TestUser, arenaId: string) {
  for (const [name, memberScores] of Object.entries(MEMBER_SCORES_BY_TEAM)) {
    let team;
    for (const [displayName, score] of Object.entries(memberScores)) {
      const player = await createScorer(operator, displayName, score);
      team = team
        ? await callApi(player, `POST /teams/${team.id}/join`)
        : await callApi(player, 'POST /teams', { arenaId, name });
    }
  }
}

async function captureAfterText(phone: Phone, expectedText: string | RegExp, name: string) {
  await expect(phone.getText(expectedText).last()).toBeInViewport({ ratio: 0.9 });
  await phone.saveScreenshot(name);
}

/** Claims the streak first, so that no toast covers the screen. */
async function returnToApp(phone: Phone, player: TestUser) {
  await callApi(player, 'POST /streak/claim');
  await phone.launchAs(player);
}

test('a week without scores', async ({ phone }) => {
  const operator = await createUser({ role: 'operator' });
  await advanceToNextWeek(operator);
  await phone.launchAs(await createReturningUser());
  await phone.getTab('Arena').click();
  await captureAfterText(phone, /No arena this week|Start the first team/, 'arena-empty');

  await phone.getButton(/Weekly leaderboard/).click();
  await captureAfterText(phone, 'First place is open', 'leaderboard-empty');

  await ensureArena(operator);
  await phone.getButton('Back').click();
  await captureAfterText(phone, 'Start the first team', 'arena-first-team');
});

test('a week from choosing a team to the reward', async ({ phone, page }) => {
  test.slow();
  const operator = await createUser({ role: 'operator' });
  await advanceToNextWeek(operator);
  await createTeams(operator, (await ensureArena(operator)).id);
  const player = await createScorer(operator, 'StarMiner', 1840);

  await phone.launchAs(player);
  await phone.getTab('Arena').click();
  await captureAfterText(phone, 'Pick your team', 'arena-no-team');
  await phone.getButton('Join a team').click();
  await captureAfterText(phone, 'Quartz Crew', 'teams-open');
  await phone.getTab('Full').click();
  await captureAfterText(phone, 'Deep Diggers', 'teams-full');

  await phone.getButton('Create a team').click();
  await phone.getLabelled('Team name').fill('Night Owls');
  await phone.getButton('Create team').click();
  await captureAfterText(phone, /already has that name/, 'teams-create');
  await phone.getButton('Not now').click();

  await phone.getTab('Open').click();
  await phone.getButton('Join Night Owls').click();
  await captureAfterText(phone, 'Not now', 'teams-join');
  await phone.getButton('Join team').click();
  await captureAfterText(phone, /^Your team ·/, 'arena-joined');

  await advanceServerClock(60);
  await phone.launchAs(player);
  await phone.getTab('Arena').click();
  await captureAfterText(phone, '510 XP behind Quartz Crew', 'arena-own-team');
  await phone.getButton(/Weekly leaderboard/).click();
  await captureAfterText(phone, '165 XP to reach the top 10', 'leaderboard-players');
  await phone.getButton('What counts?').click();
  await captureAfterText(phone, 'Got it', 'leaderboard-scoring');
  await phone.getButton('Got it').click();
  await phone.getTab('Teams').click();
  await captureAfterText(phone, 'Your team · 2nd of 7', 'leaderboard-teams');
  await phone.getButton(/Quartz Crew/).click();
  await captureAfterText(phone, 'Report name', 'leaderboard-report');

  await earnXp(operator, player, 900);
  await advanceToNextWeek(operator);
  await returnToApp(phone, player);
  await captureAfterText(phone, 'You won 300 XP', 'home-weekly-reward');
  await phone.getButton(/You won 300 XP/).click();
  await captureAfterText(phone, '3rd of 18', 'leaderboard-claimable');
  await phone.getButton(/Change week/).click();
  await captureAfterText(phone, 'Reward to claim', 'leaderboard-weeks');
  await page.getByRole('radio', { name: 'Last week' }).click();
  await phone.setAirplaneMode(true);
  await captureAfterText(phone, "You're offline", 'leaderboard-offline');
  await phone.setAirplaneMode(false);
  await phone.getButton('Claim weekly reward').click();
  await captureAfterText(phone, 'You claimed 300 XP', 'leaderboard-claimed');
});

test('an expired reward', async ({ phone, page }) => {
  const operator = await createUser({ role: 'operator' });
  await advanceToNextWeek(operator);
  const player = await createReturningUser();
  await earnXp(operator, player, 640);
  await advanceToNextWeek(operator);
  await advanceServerClock(15 * 86_400);

  await returnToApp(phone, player);
  await phone.getTab('Arena').click();
  await phone.getButton(/Weekly leaderboard/).click();
  await phone.getButton(/Change week/).click();
  await page.getByRole('radio').nth(3).click();
  await captureAfterText(phone, 'won 500 XP', 'leaderboard-expired');
});
