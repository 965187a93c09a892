import { screen } from '@testing-library/react-native';

import { addInboxItem } from '../../../dev/memoryApi/notifications';
import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { launchApp, pressControl, relaunchApp, setAirplaneMode } from '../../../test/appSteps';
import { sendNotification } from '../../../test/notificationSteps';
import { createSignedInPhone } from '../../../test/testPhone';

async function openInbox(items, role = 'player') {
  const phone = await createSignedInPhone();
  phone.api.home.user.role = role;
  items.forEach(attributes => addInboxItem(phone.api, attributes));
  await launchApp(phone);
  await pressControl(/^Inbox/);
  return phone;
}

test.each([
  [0, 'Inbox'],
  [3, 'Inbox, 3 unread'],
  [100, 'Inbox, 99+ unread'],
])('with unreadCount=%i the inbox button reads "%s"', async (unreadCount, expectedName) => {
  const phone = await createSignedInPhone();
  phone.api.home.inbox.unreadCount = unreadCount;

  await launchApp(phone);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('an empty inbox says so', async () => {
  await openInbox([]);

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

test('only unread rows are marked', async () => {
  await openInbox([{ isRead: true }, { isRead: true }, { isRead: false }]);

  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
});

describe('marking all read', () => {
  beforeEach(async () => {
    await openInbox([{ isRead: false }, { isRead: false }]);
    await pressControl('Mark all read');
  });

  test('shows "All caught up"', () => {
    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  test('clears every mark', () => {
    expect(screen.queryByLabelText('Unread')).toBeNull();
  });
});

test('a failure to mark all read asks to try again', async () => {
  const phone = await openInbox([{ isRead: false }]);
  phone.api.handlers['POST /notifications/read'] = () => createErrorResponse(500, 'internal_error');

  await pressControl('Mark all read');

  expect(screen.getByRole('alert')).toHaveTextContent(/Try again/);
});

test('a new notification joins the open inbox', async () => {
  const phone = await openInbox([{ isRead: false }]);

  await sendNotification(phone);

  expect(screen.getAllByLabelText('Unread')).toHaveLength(2);
});

test('the inbox is readable after an offline launch', async () => {
  const phone = await openInbox([{ title: 'Support replied' }]);
  await setAirplaneMode(phone, true);
  await relaunchApp(phone);

  await pressControl(/^Inbox/);

  expect(screen.getByText('Support replied')).toBeOnTheScreen();
});

test.each([
  ['drawResult', 'GET /draws/:id', 'player'],
  ['redemptionChanged', 'GET /redemptions/:id', 'player'],
  ['ticketReply', 'GET /tickets/:id', 'player'],
  ['operatorRedemption', 'GET /operator/redemptions/:id', 'operator'],
  ['operatorTicket', 'GET /operator/tickets/:id', 'operator'],
])('a row of kind %s opens the screen that loads %s', async (kind, route, role) => {
  const phone = await openInbox([{ kind, title: 'News', refId: 'record-1' }], role);
  phone.api.handlers[route] = () => createErrorResponse(404, 'not_found');

  await pressControl(/News/);

  expect(phone.api.listRequests(route)[0].id).toBe('record-1');
});

test('a referral bonus opens Refer', async () => {
  await openInbox([{ kind: 'referralBonus', title: 'News' }]);

  await pressControl(/News/);

  expect(screen.getByRole('heading', { name: 'Invite friends' })).toBeOnTheScreen();
});

test('a weekly reward opens Arena', async () => {
  await openInbox([{ kind: 'weeklyReward', title: 'News' }]);

  await pressControl(/News/);

  expect(screen.getByRole('tab', { name: 'Arena' })).toBeSelected();
});

test.each(['operatorTicket', 'kindOfALaterVersion'])(
  'for a player, a tap on a row of kind %s only marks it read',
  async kind => {
    await openInbox([{ kind, title: 'News' }]);

    await pressControl(/News/);

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  },
);
