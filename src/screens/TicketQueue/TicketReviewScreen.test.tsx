import { screen } from '@testing-library/react-native';

import { buildTicket, createTicketHandlers } from '../../../dev/memoryApi/support';
import { fillField, pressControl } from '../../../test/appSteps';
import { type ConsolePhone, createConsolePhone, openConsole } from '../../../test/consoleSteps';
import { readStoredText } from '../../../test/testPhone';
import type { TicketReview } from '../../store/api/generatedApi';

async function openReview(phone: ConsolePhone, ticketOverrides: Partial<TicketReview> = {}) {
  Object.assign(phone.api.handlers, createTicketHandlers(buildTicket(ticketOverrides)));
  await openConsole(phone);
  await pressControl('Tickets');
  await pressControl(/Missing game XP/);
}

test("the ticket's owner opens their detail", async () => {
  await openReview(await createConsolePhone());

  await pressControl(/^Amara/);

  expect(screen.getByText('amara@example.com')).toBeOnTheScreen();
});

test('a reported player opens their detail', async () => {
  const phone = await createConsolePhone({ id: 'user-3', email: 'reported@example.com' });
  await openReview(phone, { reportedUser: { id: 'user-3', name: 'Rude Name' } });

  await pressControl(/^Rude Name/);

  expect(screen.getByText('reported@example.com')).toBeOnTheScreen();
});

test('a reported team is renamed from the ticket', async () => {
  const phone = await createConsolePhone();
  const reportedTeam = { id: 'team-1', name: 'Rude Name' };
  phone.api.handlers['POST /operator/teams/:id/rename'] = ({ body }) =>
    Object.assign(reportedTeam, body);
  await openReview(phone, { reportedTeam });

  await pressControl(/^Rude Name/);
  await fillField('New name', 'Night Owls');
  await pressControl('Save name');

  expect(screen.getByRole('button', { name: /^Night Owls/ })).toBeOnTheScreen();
});

test("closing uses the operator's route", async () => {
  const phone = await createConsolePhone();
  await openReview(phone);
  await pressControl('Close ticket');

  await pressControl('Yes, close it');

  expect(phone.api.listRequests('POST /operator/tickets/:id/close')).toHaveLength(1);
});

test('the review shows the reported name', async () => {
  await openReview(await createConsolePhone(), {
    reportedTeam: { id: 'team-1', name: 'Rude Team' },
  });

  expect(screen.getByText('Rude Team')).toBeOnTheScreen();
});

test("a player's ticket is not stored on the operator's phone", async () => {
  const phone = await createConsolePhone();

  await openReview(phone);

  expect(readStoredText(phone)).not.toContain(buildTicket().lastMessage.body);
});

test('the review says why the player is suspended', async () => {
  const player = {
    ...buildTicket().player,
    status: 'suspended',
    suspensionReason: 'Automated play',
  };

  await openReview(await createConsolePhone(), { player });

  expect(screen.getByText('Suspended: Automated play')).toBeOnTheScreen();
});
