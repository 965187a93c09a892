import { screen, within } from '@testing-library/react-native';

import { ARENA } from '../../../dev/memoryApi/arenas';
import { PREVIOUS_WEEK } from '../../../dev/memoryApi/leaderboards';
import { pressControl } from '../../../test/appSteps';
import { createArenaPhone, openLeaderboard, openPreviousWeek } from '../../../test/arenaSteps';

function getPinnedText(text) {
  return within(screen.getByLabelText('Your rank')).getByText(text);
}

describe('of 12 players', () => {
  beforeEach(async () => {
    await openLeaderboard(await createArenaPhone());
  });

  test('all are listed', () => {
    expect(screen.getAllByText(/^Rival_/)).toHaveLength(12);
  });

  test('only the top 10 show a prize', () => {
    expect(screen.getAllByText(/^wins \d+ XP$/)).toHaveLength(10);
  });
});

test.each([
  [10, '10th of 12'],
  [12, '201 XP to reach the top 10'],
  [undefined, 'Earn any XP to get on the board.'],
])('own rank %s is pinned as "%s"', async (ownRank, expectedText) => {
  await openLeaderboard(await createArenaPhone({ ownRank }));

  expect(getPinnedText(expectedText)).toBeOnTheScreen();
});

test('a suspended player reads why they have no rank', async () => {
  const phone = await createArenaPhone();
  phone.api.home.user.status = 'suspended';

  await openLeaderboard(phone);

  expect(getPinnedText("Suspended accounts aren't ranked.")).toBeOnTheScreen();
});

test('the Teams tab pins the own team', async () => {
  await openLeaderboard(await createArenaPhone());

  await pressControl('Teams', 'tab');

  expect(getPinnedText('Night Owls')).toBeOnTheScreen();
});

test('the Teams tab switches between arenas', async () => {
  const arenas = [ARENA, { ...ARENA, id: 'arena-2', name: 'Amber Cup' }];
  await openLeaderboard(await createArenaPhone({ arenas }));
  await pressControl('Teams', 'tab');

  await pressControl('Amber Cup', 'radio');

  expect(screen.getByText('No teams in Amber Cup')).toBeOnTheScreen();
});

test('the week picker loads the chosen week', async () => {
  const phone = await createArenaPhone();

  await openPreviousWeek(phone);

  const { query } = phone.api.listRequests('GET /leaderboard/players').at(-1);
  expect(query.get('weekStart')).toBe(PREVIOUS_WEEK.weekStart);
});

test('the leaderboard says which XP counts', async () => {
  await openLeaderboard(await createArenaPhone());

  await pressControl('What counts?');

  expect(screen.getByText('Games, tasks, mining, your streak and drops.')).toBeOnTheScreen();
});
