import { screen } from '@testing-library/react-native';

import { createErrorResponse, delayResponse } from '../../../dev/memoryApi/routes';
import { buildMessage } from '../../../dev/memoryApi/support';
import {
  advanceTimers,
  emitSocketEvent,
  fillField,
  pressControl,
  setAirplaneMode,
} from '../../../test/appSteps';
import { sendNotification } from '../../../test/notificationSteps';
import { createSupportPhone, openSupport, type SupportPhone } from '../../../test/supportSteps';
import type { TicketReview } from '../../store/api/generatedApi';

async function openThread(phone: SupportPhone) {
  await openSupport(phone);
  await pressControl(/Missing game XP/);
  return phone;
}

async function draftReply(draft = 'Any news?') {
  const phone = await openThread(await createSupportPhone());
  await fillField('Your reply', draft);
  return phone;
}

async function changeTicketRemotely(phone: SupportPhone, changes: Partial<TicketReview>) {
  Object.assign(phone.ticket, changes);
  await emitSocketEvent(phone, 'ticketChanged', phone.ticket);
}

test('a sent reply appears once in the thread', async () => {
  await draftReply();

  await pressControl('Send reply');

  expect(screen.getAllByText('Any news?')).toHaveLength(1);
});

test('a sent reply appears even if the refetch fails', async () => {
  const phone = await draftReply();
  phone.api.handlers['GET /tickets/:id/messages'] = () =>
    createErrorResponse(500, 'internal_error');

  await pressControl('Send reply');

  expect(screen.getByText('Any news?')).toBeOnTheScreen();
});

test('sending empties the reply box', async () => {
  await draftReply();

  await pressControl('Send reply');

  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('');
});

test('text typed while a reply is in flight stays in the box', async () => {
  const phone = await draftReply();
  phone.api.handlers['POST /tickets/:id/messages'] = () =>
    delayResponse(buildMessage('player', 'Any news?'), 2000);
  await pressControl('Send reply');

  await fillField('Your reply', 'Any news?Also');
  await advanceTimers(2000);

  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Also');
});

test('"Try again" resends the reply that failed', async () => {
  const phone = await draftReply();
  phone.api.handlers['POST /tickets/:id/messages'] = () =>
    createErrorResponse(500, 'internal_error');
  await pressControl('Send reply');

  await pressControl('Try again');

  const [, retryRequest] = phone.api.listRequests('POST /tickets/:id/messages');
  expect(retryRequest.body).toEqual({ body: 'Any news?' });
});

test.each([
  ['blank', '  '],
  ['too long', 'x'.repeat(2001)],
])('a reply that is %s cannot be sent', async (_description, draft) => {
  await draftReply(draft);

  expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
});

test('a reply cannot be sent offline', async () => {
  const phone = await draftReply();

  await setAirplaneMode(phone, true);

  expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
});

test('a suspended player can reply', async () => {
  const phone = await createSupportPhone();
  phone.api.home.user.status = 'suspended';
  await openThread(phone);

  await fillField('Your reply', 'Any news?');

  expect(screen.getByRole('button', { name: 'Send reply' })).toBeEnabled();
});

test('going back with a draft asks first', async () => {
  await draftReply();

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test("support's answer arrives live", async () => {
  const phone = await openThread(await createSupportPhone());

  await changeTicketRemotely(phone, { lastMessage: buildMessage('operator', 'Which game?') });

  expect(screen.getByText('Which game?')).toBeOnTheScreen();
});

test('closing marks the ticket closed', async () => {
  await openThread(await createSupportPhone());
  await pressControl('Close ticket');

  await pressControl('Yes, close it');

  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

describe('a closed ticket', () => {
  beforeEach(async () => {
    await openThread(await createSupportPhone({ state: 'closed' }));
  });

  test('says how to reply', () => {
    expect(screen.getByText('This ticket is closed. Reopen it to reply.')).toBeOnTheScreen();
  });

  test('has no reply box', () => {
    expect(screen.queryByLabelText('Your reply')).toBeNull();
  });
});

test('reopening restores the draft that a close by support interrupted', async () => {
  const phone = await draftReply();
  await changeTicketRemotely(phone, { state: 'closed' });

  await pressControl('Reopen ticket');

  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Any news?');
});

test('earlier messages load on request', async () => {
  const phone = await createSupportPhone();
  phone.api.handlers['GET /tickets/:id/messages'] = ({ query }) =>
    query.has('cursor')
      ? { items: [buildMessage('player', 'Older message')], nextCursor: null }
      : { items: [buildMessage('player', 'Newer message')], nextCursor: 'cursor-1' };
  await openThread(phone);

  await pressControl('Show earlier messages');

  expect(screen.getByText('Older message')).toBeOnTheScreen();
});

test('"Try again" loads messages that failed to load', async () => {
  const phone = await createSupportPhone();
  const listMessages = phone.api.handlers['GET /tickets/:id/messages'];
  phone.api.handlers['GET /tickets/:id/messages'] = () =>
    createErrorResponse(500, 'internal_error');
  await openThread(phone);
  phone.api.handlers['GET /tickets/:id/messages'] = listMessages;

  await pressControl('Try again');

  expect(screen.getByText('I played for ten minutes.')).toBeOnTheScreen();
});

test("a draft stays out of another ticket's thread that a notification opens", async () => {
  const phone = await draftReply();
  await sendNotification(phone, { kind: 'ticketReply', title: 'We replied', refId: 'ticket-2' });

  await pressControl(/We replied/);

  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('');
});
