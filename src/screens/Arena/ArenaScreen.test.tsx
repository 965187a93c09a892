import { screen } from '@testing-library/react-native';

import { ARENA, buildPlayerLeaderboard, OWN_TEAM, RIVAL_TEAM } from '../../../dev/memoryApi/arenas';
import { createRefusal } from '../../../dev/memoryApi/routes';
import {
  advanceClock,
  createSignedInPhone,
  fillField,
  launchApp,
  pressControl,
  relaunchApp,
  setAirplaneMode,
} from '../../../test/testPhone';

async function createPhone(arenas = [ARENA]) {
  const phone = await createSignedInPhone();
  function enterTeam() {
    arenas = [{ ...ARENA, ownTeam: OWN_TEAM }];
    return OWN_TEAM;
  }
  Object.assign(phone.api.handlers, {
    'GET /arenas': () => ({ items: arenas }),
    'GET /leaderboard/players': () => buildPlayerLeaderboard(11),
    'GET /teams': ({ query }) => ({
      items: [{ ...RIVAL_TEAM, memberCount: query.get('availability') === 'full' ? 5 : 1 }],
      nextCursor: null,
    }),
    'POST /teams': enterTeam,
    'POST /teams/:id/join': enterTeam,
  });
  return phone;
}

async function openArena(phone) {
  await launchApp(phone);
  await pressControl('Arena', 'tab');
}

async function openTeams(phone) {
  await openArena(phone);
  await pressControl('Join a team');
}

async function submitTeamName(phone, name) {
  await openArena(phone);
  await pressControl('Create a team');
  await fillField('Team name', name);
  await pressControl('Create team');
}

describe('the Arena tab', () => {
  test.each([
    [{}, '510 XP behind Quartz Crew'],
    [{ teamAhead: null }, 'Your team is in the lead'],
    [{ score: RIVAL_TEAM.score }, 'Level with Quartz Crew. The older team wins a tie.'],
    [{ score: 0, teamAhead: null }, 'Earn XP to put your team on the board'],
  ])('describes an own team with %j as "%s"', async (teamFields, expectedText) => {
    await openArena(await createPhone([{ ...ARENA, ownTeam: { ...OWN_TEAM, ...teamFields } }]));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says when a week has no arena', async () => {
    await openArena(await createPhone([]));

    expect(screen.getByText('No arena this week')).toBeOnTheScreen();
  });

  test('shows the own rank in a week without an arena', async () => {
    await openArena(await createPhone([]));

    expect(screen.getByText("You're 11th of 12")).toBeOnTheScreen();
  });

  test('loads the next arena when the week ends', async () => {
    const phone = await createPhone([{ ...ARENA, endsAt: '2027-01-06T13:00:00Z' }]);
    await openArena(phone);
    phone.api.handlers['GET /arenas'] = () => ({ items: [{ ...ARENA, name: 'Amber Cup' }] });

    await advanceClock(phone, 3600);

    expect(await screen.findByText('Amber Cup')).toBeOnTheScreen();
  });

  test('shows the cached arena offline, with creation disabled', async () => {
    const phone = await createPhone();
    await openArena(phone);
    await setAirplaneMode(phone, true);

    await relaunchApp(phone);
    await pressControl('Arena', 'tab');

    expect(screen.getByRole('button', { name: 'Create a team' })).toBeDisabled();
  });
});

describe('creating a team', () => {
  test('shows the new team', async () => {
    await submitTeamName(await createPhone(), 'Night Owls');

    expect(screen.getByText('Your team · 2nd of 14')).toBeOnTheScreen();
  });

  test('refuses a short name in the form', async () => {
    await submitTeamName(await createPhone(), 'No');

    expect(screen.getByText('Use at least 3 characters.')).toBeOnTheScreen();
  });

  test('says that a name is taken', async () => {
    const phone = await createPhone();
    phone.api.handlers['POST /teams'] = () => createRefusal(409, 'team_name_taken');

    await submitTeamName(phone, 'Quartz Crew');

    expect(screen.getByText('A team in this arena already has that name.')).toBeOnTheScreen();
  });

  test('retries after a 5xx with the same idempotency key', async () => {
    const phone = await createPhone();
    phone.api.handlers['POST /teams'] = () => createRefusal(500, 'internal_error');
    await submitTeamName(phone, 'Night Owls');

    await pressControl('Try again');

    const keys = phone.api.listIdempotencyKeys('POST /teams');
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});

describe('joining a team', () => {
  test('says that it is final before sending anything', async () => {
    const phone = await createPhone();
    await openTeams(phone);

    await pressControl('Join Quartz Crew');

    expect(screen.getByText(/This is final/)).toBeOnTheScreen();
    expect(phone.api.listRequests('POST /teams/:id/join')).toEqual([]);
  });

  test('returns to the Arena tab, which shows the team', async () => {
    await openTeams(await createPhone());

    await pressControl('Join Quartz Crew');
    await pressControl('Join team');

    expect(screen.getByText('Your team · 2nd of 14')).toBeOnTheScreen();
  });

  test('says when another player took the last slot', async () => {
    const phone = await createPhone();
    phone.api.handlers['POST /teams/:id/join'] = () => createRefusal(409, 'team_full');
    await openTeams(phone);

    await pressControl('Join Quartz Crew');
    await pressControl('Join team');

    expect(screen.getByText('That team just filled up.')).toBeOnTheScreen();
  });

  test('is not offered for a full team', async () => {
    await openTeams(await createPhone());

    await pressControl('Full', 'tab');

    expect(screen.getByText('5 of 5 members')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join Quartz Crew' })).toBeNull();
  });

  test('is disabled for an operator, with the reason', async () => {
    const phone = await createPhone();
    phone.api.home.user.role = 'operator';

    await openTeams(phone);

    expect(screen.getByRole('button', { name: 'Join Quartz Crew' })).toBeDisabled();
    expect(screen.getByText('Not available to operators.')).toBeOnTheScreen();
  });
});
