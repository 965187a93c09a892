import { screen } from '@testing-library/react-native';

import { DAILY_DROP } from '../../../dev/memoryApi/drops';
import { GAME } from '../../../dev/memoryApi/games';
import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { pressControl } from '../../../test/appSteps';
import { openContentList } from '../../../test/contentSteps';

test('a drop shows how many players have grabbed it', async () => {
  await openContentList('Drops', [DAILY_DROP]);

  expect(screen.getByText('25 XP · 13 of 50 grabbed')).toBeOnTheScreen();
});

test('a drop that has ended can only be duplicated', async () => {
  await openContentList('Drops', [{ ...DAILY_DROP, status: 'ended' }]);
  await pressControl('Past', 'tab');

  await pressControl('Evening drop');

  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Cancel|Stop)/ })).toBeNull();
});

test('a cancelled drop leaves the schedule', async () => {
  const drops = [DAILY_DROP];
  const phone = await openContentList('Drops', drops);
  phone.api.handlers['POST /operator/drops/:id/cancel'] = () => drops.pop();
  await pressControl('Evening drop');
  await pressControl('Cancel this drop');

  await pressControl('Cancel this drop');

  expect(screen.getByText('Nothing scheduled')).toBeOnTheScreen();
});

test('a refused cancellation shows its reason', async () => {
  const phone = await openContentList('Drops', [DAILY_DROP]);
  phone.api.handlers['POST /operator/drops/:id/cancel'] = () =>
    createErrorResponse(409, 'content_ended');
  await pressControl('Evening drop');
  await pressControl('Cancel this drop');

  await pressControl('Cancel this drop');

  expect(screen.getByText("This has ended, so it can't be changed.")).toBeOnTheScreen();
});

test('deactivating a game keeps its other fields', async () => {
  const phone = await openContentList('Games', [GAME]);
  await pressControl('Gem Merge');
  await pressControl('Deactivate');

  await pressControl('Deactivate');

  const [request] = phone.api.listRequests('PUT /operator/games/:id');
  expect({ id: request?.id, ...request?.body }).toEqual({ ...GAME, active: false });
});
