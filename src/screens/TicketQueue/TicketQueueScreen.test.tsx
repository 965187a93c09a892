import { screen } from '@testing-library/react-native';

import { getTimestamp } from '../../../dev/memoryApi/state';
import { fillField, pressControl } from '../../../test/appSteps';
import { openConsole } from '../../../test/consoleSteps';
import { createSupportPhone, type SupportPhone } from '../../../test/supportSteps';
import type { TicketQueueSummary } from '../../store/api/generatedApi';

async function openQueue(phone: SupportPhone) {
  await openConsole(phone);
  await pressControl(/^Tickets/);
}

async function openBackloggedQueue() {
  const phone = await createSupportPhone();
  phone.api.handlers['GET /operator/tickets/summary'] = (): TicketQueueSummary => ({
    waitingCount: 1000,
    isCountCapped: true,
    oldestWaitingSince: getTimestamp(phone.clock, -19.5 * 3600),
  });
  await openQueue(phone);
}

test('a row names its player', async () => {
  await openQueue(await createSupportPhone());

  expect(screen.getByText('Amara · Rewards')).toBeOnTheScreen();
});

test('a capped count is shown as a lower bound', async () => {
  await openBackloggedQueue();

  expect(screen.getByText('1,000+')).toBeOnTheScreen();
});

test('the longest wait is shown in its largest unit', async () => {
  await openBackloggedQueue();

  expect(screen.getByText('19 h')).toBeOnTheScreen();
});

test('the Closed tab lists closed tickets', async () => {
  await openQueue(await createSupportPhone({ state: 'closed' }));

  await pressControl('Closed', 'tab');

  expect(screen.getByText('Missing game XP')).toBeOnTheScreen();
});

test('an answered ticket leaves the open queue', async () => {
  await openQueue(await createSupportPhone());
  await pressControl(/Missing game XP/);
  await fillField('Your reply', 'Which game?');
  await pressControl('Send reply');

  await pressControl('Back');

  expect(screen.getByText('No one is waiting')).toBeOnTheScreen();
});
