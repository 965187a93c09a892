import { screen } from '@testing-library/react-native';

import { getTimestamp } from '../../../dev/memoryApi/state';
import { openConsole } from '../../../test/consolePhone';
import { createSupportPhone, type SupportPhone } from '../../../test/supportPhone';
import { fillField, pressControl } from '../../../test/testPhone';
import type { TicketQueueSummary } from '../../store/api/generatedApi';

async function openQueue(phone: SupportPhone) {
  await openConsole(phone);
  await pressControl(/^Tickets/);
}

async function openReview(phone: SupportPhone) {
  await openQueue(phone);
  await pressControl(/Missing game XP/);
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
  await openReview(await createSupportPhone());
  await fillField('Your reply', 'Which game?');
  await pressControl('Send reply');

  await pressControl('Back');

  expect(screen.getByText('No one is waiting')).toBeOnTheScreen();
});

test("closing uses the operator's route", async () => {
  const phone = await createSupportPhone();
  await openReview(phone);
  await pressControl('Close ticket');

  await pressControl('Yes, close it');

  expect(phone.api.listRequests('POST /operator/tickets/:id/close')).toHaveLength(1);
});

test('the review says why the player is suspended', async () => {
  const phone = await createSupportPhone();
  Object.assign(phone.ticket.player, { status: 'suspended', suspensionReason: 'Automated play' });

  await openReview(phone);

  expect(screen.getByText('Suspended: Automated play')).toBeOnTheScreen();
});

test('the review shows the reported name', async () => {
  await openReview(await createSupportPhone({ reportedTeam: { id: 'team-1', name: 'Rude Team' } }));

  expect(screen.getByText('Rude Team')).toBeOnTheScreen();
});

test("a player's ticket is not stored on the operator's phone", async () => {
  const phone = await createSupportPhone();
  const { keyValueStore } = phone.services;

  await openReview(phone);

  const storedValues = keyValueStore.getAllKeys().map(key => keyValueStore.getString(key));
  expect(storedValues.join()).not.toContain(phone.ticket.lastMessage.body);
});
