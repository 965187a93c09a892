import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { fillField, pressControl } from '../../../test/appSteps';
import { createArenaPhone, openArena } from '../../../test/arenaSteps';

async function submitTeamName(phone, name) {
  await openArena(phone);
  await pressControl('Create a team');
  await fillField('Team name', name);
  await pressControl('Create team');
}

test('the Arena tab shows the new team', async () => {
  await submitTeamName(await createArenaPhone(), 'Night Owls');

  expect(screen.getByText('Your team · 2nd of 14')).toBeOnTheScreen();
});

test('a short name is refused in the form', async () => {
  await submitTeamName(await createArenaPhone(), 'No');

  expect(screen.getByText('Use at least 3 characters.')).toBeOnTheScreen();
});

test('a taken name is reported', async () => {
  const phone = await createArenaPhone();
  phone.api.handlers['POST /teams'] = () => createErrorResponse(409, 'team_name_taken');

  await submitTeamName(phone, 'Quartz Crew');

  expect(screen.getByText('A team in this arena already has that name.')).toBeOnTheScreen();
});

test('a retry after a 5xx has the same idempotency key', async () => {
  const phone = await createArenaPhone();
  phone.api.handlers['POST /teams'] = () => createErrorResponse(500, 'internal_error');
  await submitTeamName(phone, 'Night Owls');

  await pressControl('Try again');

  const keys = phone.api.listIdempotencyKeys('POST /teams');
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
