import { screen, within } from '@testing-library/react-native';

import {
  ARENA,
  buildPlayerLeaderboard,
  CURRENT_WEEK,
  OWN_TEAM,
  PREVIOUS_WEEK,
  RIVAL_TEAM,
  WEEKLY_REWARD,
} from '../../../dev/memoryApi/arenas';
import { createRefusal } from '../../../dev/memoryApi/routes';
import { postEntry } from '../../../dev/memoryApi/state';
import {
  createSignedInPhone,
  launchApp,
  pressControl,
  setAirplaneMode,
} from '../../../test/testPhone';

async function createPhone({ ownRank, reward = null, arenas = [ARENA] } = {}) {
  const phone = await createSignedInPhone();
  Object.assign(phone.api.handlers, {
    'GET /arenas': () => ({ items: [] }),
    'GET /leaderboard/weeks': () => ({
      items: [
        { ...CURRENT_WEEK, arenas },
        { ...PREVIOUS_WEEK, reward },
      ],
    }),
    'GET /leaderboard/players': () => buildPlayerLeaderboard(ownRank),
    'GET /leaderboard/teams': ({ query }) =>
      query.get('arenaId') === ARENA.id
        ? { items: [RIVAL_TEAM, OWN_TEAM], nextCursor: null, ownEntry: OWN_TEAM }
        : { items: [], nextCursor: null, ownEntry: null },
    'POST /leaderboard/claim': () => {
      if (reward.state === 'claimed') {
        return createRefusal(409, 'already_claimed');
      }
      reward.state = 'claimed';
      return postEntry(phone.api, reward.totalXp, 'arena');
    },
  });
  return phone;
}

async function openLeaderboard(phone) {
  await launchApp(phone);
  await pressControl('Arena', 'tab');
  await pressControl(/Weekly leaderboard/);
}

async function openPreviousWeek(phone) {
  await openLeaderboard(phone);
  await pressControl('Change week: This week');
  await pressControl(/Last week/, 'radio');
}

function getPinnedText(text) {
  return within(screen.getByLabelText('Your rank')).getByText(text);
}

describe('ranks', () => {
  test('only the top 10 show a prize', async () => {
    await openLeaderboard(await createPhone());

    expect(screen.getAllByText(/^Rival_/)).toHaveLength(12);
    expect(screen.getAllByText(/^wins \d+ XP$/)).toHaveLength(10);
  });

  test.each([
    [10, '10th of 12'],
    [12, '201 XP to reach the top 10'],
    [undefined, 'Earn any XP to get on the board.'],
  ])('own rank %s is pinned as "%s"', async (ownRank, expectedText) => {
    await openLeaderboard(await createPhone({ ownRank }));

    expect(getPinnedText(expectedText)).toBeOnTheScreen();
  });

  test('a suspended player reads why they have no rank', async () => {
    const phone = await createPhone();
    phone.api.home.user.status = 'suspended';

    await openLeaderboard(phone);

    expect(getPinnedText("Suspended accounts aren't ranked.")).toBeOnTheScreen();
  });

  test('the Teams tab pins the own team', async () => {
    await openLeaderboard(await createPhone());

    await pressControl('Teams', 'tab');

    expect(getPinnedText('Night Owls')).toBeOnTheScreen();
  });

  test('the Teams tab switches between arenas', async () => {
    const arenas = [ARENA, { ...ARENA, id: 'arena-2', name: 'Amber Cup' }];
    await openLeaderboard(await createPhone({ arenas }));
    await pressControl('Teams', 'tab');

    await pressControl('Amber Cup', 'radio');

    expect(screen.getByText('No teams in Amber Cup')).toBeOnTheScreen();
  });

  test('the week picker loads the chosen week', async () => {
    const phone = await createPhone();

    await openPreviousWeek(phone);

    const { query } = phone.api.listRequests('GET /leaderboard/players').at(-1);
    expect(query.get('weekStart')).toBe(PREVIOUS_WEEK.weekStart);
  });

  test('the leaderboard says which XP counts', async () => {
    await openLeaderboard(await createPhone());

    await pressControl('What counts?');

    expect(screen.getByText('Games, tasks, mining, your streak and drops.')).toBeOnTheScreen();
  });
});

describe('the weekly reward', () => {
  test("Home's card opens the week to claim", async () => {
    const phone = await createPhone({ reward: WEEKLY_REWARD });
    phone.api.home.weeklyRewards = [WEEKLY_REWARD];
    await launchApp(phone);

    await pressControl(/28 Dec–3 Jan · 2nd place and top team/);

    expect(screen.getByRole('button', { name: 'Claim weekly reward' })).toBeEnabled();
  });

  test('a claim shows as claimed', async () => {
    await openPreviousWeek(await createPhone({ reward: { ...WEEKLY_REWARD } }));

    await pressControl('Claim weekly reward');

    expect(screen.getByText('You claimed 400 XP')).toBeOnTheScreen();
  });

  test('a claim made on another device shows as claimed, not as an error', async () => {
    const reward = { ...WEEKLY_REWARD };
    await openPreviousWeek(await createPhone({ reward }));
    reward.state = 'claimed';

    await pressControl('Claim weekly reward');

    expect(screen.getByText('You claimed 400 XP')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an expired reward has no claim button', async () => {
    await openPreviousWeek(await createPhone({ reward: { ...WEEKLY_REWARD, state: 'expired' } }));

    expect(screen.getByText('Your 400 XP reward expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Claim weekly reward' })).toBeNull();
  });

  test('the claim is disabled offline', async () => {
    const phone = await createPhone({ reward: WEEKLY_REWARD });
    await openPreviousWeek(phone);

    await setAirplaneMode(phone, true);

    expect(screen.getByRole('button', { name: 'Claim weekly reward' })).toBeDisabled();
  });
});
