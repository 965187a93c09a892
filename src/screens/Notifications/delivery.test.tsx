import { screen } from '@testing-library/react-native';

import { addInboxItem } from '../../../dev/memoryApi/notifications';
import { createRefusal } from '../../../dev/memoryApi/routes';
import {
  createPhoneWithPermission,
  listDisplayedTitles,
  sendNotification,
} from '../../../test/notifications';
import {
  advanceTimers,
  applyChange,
  launchApp,
  pressControl,
  relaunchApp,
  setAirplaneMode,
  setAppState,
} from '../../../test/testPhone';

async function launchPhone(permission = 'granted') {
  const phone = await createPhoneWithPermission(permission);
  await launchApp(phone);
  return phone;
}

function queryBanner() {
  return screen.queryByRole('button', { name: /Support replied/ });
}

test('in the foreground, a message is a banner and no system notification', async () => {
  const phone = await launchPhone();

  await sendNotification(phone);

  expect(queryBanner()).toBeOnTheScreen();
  expect(listDisplayedTitles(phone)).toEqual([]);
});

test('in the background, a message is a system notification and no banner', async () => {
  const phone = await launchPhone();
  await setAppState('background');

  await sendNotification(phone);
  await setAppState('active');

  expect(listDisplayedTitles(phone)).toEqual(['Support replied']);
  expect(queryBanner()).toBeNull();
});

test("a banner does not need the system's permission", async () => {
  await sendNotification(await launchPhone('denied'));

  expect(queryBanner()).toBeOnTheScreen();
});

test('a banner is dismissed after 6 seconds', async () => {
  await sendNotification(await launchPhone());

  await advanceTimers(6_000);

  expect(queryBanner()).toBeNull();
});

test('a dismissed banner leaves its notification unread', async () => {
  await sendNotification(await launchPhone());

  await pressControl('Dismiss notification');

  expect(queryBanner()).toBeNull();
  expect(screen.getByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
});

test('a tapped banner marks its notification read', async () => {
  const phone = await launchPhone();
  await sendNotification(phone);

  await pressControl(/Support replied/);

  expect(phone.api.home.inbox.unreadCount).toBe(0);
});

test('a message refetches the record that it concerns', async () => {
  const phone = await launchPhone();
  phone.api.handlers['GET /draws/:id'] = () => createRefusal(404, 'not_found');
  await sendNotification(phone, { kind: 'drawResult', title: 'You won' });
  await pressControl(/You won/);
  const requestCount = phone.api.listRequests('GET /draws/:id').length;

  await sendNotification(phone, { kind: 'drawResult', title: 'You won again' });

  expect(phone.api.listRequests('GET /draws/:id')).toHaveLength(requestCount + 1);
});

test('a message missed while offline is shown on reconnect', async () => {
  const phone = await launchPhone();
  await setAirplaneMode(phone, true);
  await sendNotification(phone);

  await setAirplaneMode(phone, false);

  expect(queryBanner()).toBeOnTheScreen();
});

test('a message missed by a dropped socket is shown when it reconnects', async () => {
  const phone = await launchPhone();
  await applyChange(() => phone.socket.emitEvent('disconnect'));
  addInboxItem(phone.api);

  await applyChange(() => phone.socket.emitEvent('connect'));

  expect(queryBanner()).toBeOnTheScreen();
});

test('a message missed while the app was closed is shown at launch', async () => {
  const phone = await launchPhone();
  addInboxItem(phone.api);

  await relaunchApp(phone);

  expect(queryBanner()).toBeOnTheScreen();
});

test('a missed message that was read on another phone is not shown', async () => {
  const phone = await launchPhone();
  addInboxItem(phone.api, { isRead: true });

  await relaunchApp(phone);

  expect(queryBanner()).toBeNull();
});
