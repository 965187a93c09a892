import { advanceToNextWeek, ensureArena, getSecondsToMondayNoon } from '../support/arenas';
import { advanceServerClock, callApi, type TestUser } from '../support/devServer';
import type { Phone } from '../support/Phone';
import { earnXp } from '../support/prizes';
import { captureOffline, captureState } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createOperator, createPlayer } from './support/users';

const MEMBER_SCORES_BY_TEAM = {
  'Quartz Crew': { Amara: 3105, Ren: 2295, Sunniva: 980 },
  'Deep Diggers': { Ilse: 410, Kofi: 385, Bao_Bao: 240, Juniper: 190, Oskar: 75 },
  'The Midnight Marmots': { Wolfgang_the_Miner: 2880, LuckyLu: 2180 },
  'Gem Goblins': { Tomasz: 2640, Diego_R: 2135 },
  'Early Birds': { Noor: 2090, Priya: 2040 },
  'Solo Spark': { Marguerite_Moonlit: 2004 },
  'Night Owls': { MikaPlays: 2310, Zuri: 1720 },
};

async function createTeams(operator: TestUser) {
  const { id: arenaId } = await ensureArena(operator);
  for (const [name, memberScores] of Object.entries(MEMBER_SCORES_BY_TEAM)) {
    let team;
    for (const [displayName, score] of Object.entries(memberScores)) {
      const player = await createPlayer(displayName);
      await earnXp(player, score);
      team = team
        ? await callApi(player, `POST /teams/${team.id}/join`)
        : await callApi(player, 'POST /teams', { arenaId, name });
    }
  }
}

/** Claims the streak first, so that no toast covers the screen. */
async function returnToApp(phone: Phone, player: TestUser) {
  await callApi(player, 'POST /streak/claim');
  await phone.launchAs(player);
}

test.beforeEach(seedContent);

test('an arena without teams', async ({ phone }) => {
  await phone.launchAs(await createPlayer());
  await phone.getTab('Arena').click();
  await captureState(phone, 'arena-first-team', 'Start the first team');
});

test('a week from choosing a team to the reward', async ({ phone, page }) => {
  test.slow();
  const operator = await createOperator();
  await createTeams(operator);
  await advanceServerClock(60);
  const player = await createPlayer('NovaRider', { xpBalance: 1580 });

  await phone.launchAs(player);
  await phone.getTab('Arena').click();
  await captureState(phone, 'arena-no-team', 'Pick your team');
  await phone.getButton(/Weekly leaderboard/).click();
  await captureState(phone, 'leaderboard-unranked', 'Not ranked');
  await phone.getButton('Back').click();
  await phone.getButton('Join a team').click();
  await captureState(phone, 'teams-open', 'Quartz Crew');
  await phone.getTab('Full').click();
  await captureState(phone, 'teams-full', 'Deep Diggers');

  await phone.getButton('Create a team').click();
  await phone.getLabelled('Team name').fill('Night Owls');
  await phone.getButton('Create team').click();
  await captureState(phone, 'teams-create', /already has that name/);
  await phone.getButton('Not now').click();

  await phone.getTab('Open').click();
  await phone.getButton('Join Night Owls').click();
  await captureState(phone, 'teams-join', 'Not now');
  await phone.getButton('Join team').click();
  await expect(phone.getText(/^Your team ·/)).toBeVisible();

  await earnXp(player, 1840);
  await advanceServerClock(60);
  await phone.launchAs(player);
  await phone.getTab('Arena').click();
  await captureState(phone, 'arena-own-team', '510 XP behind Quartz Crew');
  await phone.getButton(/Weekly leaderboard/).click();
  await captureState(phone, 'leaderboard-players', '165 XP to reach the top 10');
  await phone.getButton('What counts?').click();
  await captureState(phone, 'leaderboard-scoring', 'Got it');
  await phone.getButton('Got it').click();
  await phone.getTab('Teams').click();
  await captureState(phone, 'leaderboard-teams', 'Your team · 2nd of 7');
  await phone.getButton(/Quartz Crew/).click();
  await captureState(phone, 'leaderboard-report', 'Report name');

  // An open app would claim the new day's streak itself.
  await page.goto('about:blank');
  await earnXp(player, 900);
  await advanceToNextWeek(operator);
  await returnToApp(phone, player);
  await captureState(phone, 'home-weekly-reward', 'You won 300 XP');
  await phone.getButton(/You won 300 XP/).click();
  await captureState(phone, 'leaderboard-claimable', '3rd of 18');
  await phone.getButton(/Change week/).click();
  await captureState(phone, 'leaderboard-weeks', 'Reward to claim');
  await page.getByRole('radio', { name: 'Last week' }).click();
  await captureOffline(phone, 'leaderboard-offline');
  await phone.getButton('Claim weekly reward').click();
  await captureState(phone, 'leaderboard-claimed', 'You claimed 300 XP');
});

test('a team list that outlasts its arena', async ({ phone }) => {
  const { id: arenaId } = await ensureArena(await createOperator());
  await callApi(await createPlayer('Amara'), 'POST /teams', { arenaId, name: 'Night Owls' });
  const player = await createPlayer();
  await phone.launchAs(player);
  await phone.getTab('Arena').click();
  await phone.getButton('Join a team').click();
  await phone.advanceClocks(await getSecondsToMondayNoon(player));
  await captureState(phone, 'teams-ended', 'This arena has ended');
});

test('an expired reward', async ({ phone, page }) => {
  const operator = await createOperator();
  const player = await createPlayer();
  await earnXp(player, 640);
  await advanceToNextWeek(operator);
  await advanceServerClock(15 * 86_400);

  await returnToApp(phone, player);
  await phone.getTab('Arena').click();
  await phone.getButton(/Weekly leaderboard/).click();
  await phone.getButton(/Change week/).click();
  await page.getByRole('radio').nth(3).click();
  await captureState(phone, 'leaderboard-expired', 'won 500 XP');
});
