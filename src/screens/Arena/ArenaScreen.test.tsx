import { screen } from '@testing-library/react-native';

import { ARENA, OWN_TEAM, RIVAL_TEAM } from '../../../dev/memoryApi/arenas';
import { advanceClock, pressControl, relaunchApp, setAirplaneMode } from '../../../test/appSteps';
import { createArenaPhone, openArena } from '../../../test/arenaSteps';

test.each([
  [{}, '510 XP behind Quartz Crew'],
  [{ teamAhead: null }, 'Your team is in the lead'],
  [{ score: RIVAL_TEAM.score }, 'Level with Quartz Crew. The older team wins a tie.'],
  [{ score: 0, teamAhead: null }, 'Earn XP to put your team on the board'],
])('an own team with %j is described as "%s"', async (teamFields, expectedText) => {
  await openArena(
    await createArenaPhone({ arenas: [{ ...ARENA, ownTeam: { ...OWN_TEAM, ...teamFields } }] }),
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a week without an arena says so', async () => {
  await openArena(await createArenaPhone({ arenas: [] }));

  expect(screen.getByText('No arena this week')).toBeOnTheScreen();
});

test('a week without an arena still shows the own rank', async () => {
  await openArena(await createArenaPhone({ arenas: [], ownRank: 11 }));

  expect(screen.getByText("You're 11th of 12")).toBeOnTheScreen();
});

test('the next arena loads when the week ends', async () => {
  const phone = await createArenaPhone({
    arenas: [{ ...ARENA, endsAt: '2027-01-06T13:00:00Z' }],
  });
  await openArena(phone);
  phone.api.handlers['GET /arenas'] = () => ({ items: [{ ...ARENA, name: 'Amber Cup' }] });

  await advanceClock(phone, 3600);

  expect(await screen.findByText('Amber Cup')).toBeOnTheScreen();
});

test('an offline launch shows the cached arena, disabled', async () => {
  const phone = await createArenaPhone();
  await openArena(phone);
  await setAirplaneMode(phone, true);

  await relaunchApp(phone);
  await pressControl('Arena', 'tab');

  expect(screen.getByRole('button', { name: 'Create a team' })).toBeDisabled();
});
