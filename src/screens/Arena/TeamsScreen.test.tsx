import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { pressControl } from '../../../test/appSteps';
import { createArenaPhone, openArena } from '../../../test/arenaSteps';

async function openTeams(phone) {
  await openArena(phone);
  await pressControl('Join a team');
}

describe('the confirmation', () => {
  let phone;

  beforeEach(async () => {
    phone = await createArenaPhone();
    await openTeams(phone);
    await pressControl('Join Quartz Crew');
  });

  test('says that joining is final', () => {
    expect(screen.getByText(/This is final/)).toBeOnTheScreen();
  });

  test('precedes the request', () => {
    expect(phone.api.listRequests('POST /teams/:id/join')).toEqual([]);
  });
});

test('the Arena tab shows the joined team', async () => {
  await openTeams(await createArenaPhone());

  await pressControl('Join Quartz Crew');
  await pressControl('Join team');

  expect(screen.getByText('Your team · 2nd of 14')).toBeOnTheScreen();
});

test('a team that became full meanwhile is reported', async () => {
  const phone = await createArenaPhone();
  phone.api.handlers['POST /teams/:id/join'] = () => createErrorResponse(409, 'team_full');
  await openTeams(phone);

  await pressControl('Join Quartz Crew');
  await pressControl('Join team');

  expect(screen.getByText('That team just filled up.')).toBeOnTheScreen();
});

test('a full team has no join button', async () => {
  await openTeams(await createArenaPhone());

  await pressControl('Full', 'tab');

  expect(screen.getByText('5 of 5 members')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join Quartz Crew' })).toBeNull();
});

describe('for an operator', () => {
  beforeEach(async () => {
    const phone = await createArenaPhone();
    phone.api.home.user.role = 'operator';
    await openTeams(phone);
  });

  test('joining is disabled', () => {
    expect(screen.getByRole('button', { name: 'Join Quartz Crew' })).toBeDisabled();
  });

  test('the reason is shown', () => {
    expect(screen.getByText('Not available to operators.')).toBeOnTheScreen();
  });
});
