import { screen } from '@testing-library/react-native';

import { addInboxItem } from '../../../dev/memoryApi/notifications';
import { createErrorResponse } from '../../../dev/memoryApi/routes';
import {
  advanceTimers,
  emitSocketEvent,
  launchApp,
  pressControl,
  relaunchApp,
  setAirplaneMode,
  setAppState,
} from '../../../test/appSteps';
import {
  createPhoneWithPermission,
  listDisplayedTitles,
  sendNotification,
} from '../../../test/notificationSteps';

async function launchWithPermission(permission = 'granted') {
  const phone = await createPhoneWithPermission(permission);
  await launchApp(phone);
  return phone;
}

function queryBanner() {
  return screen.queryByRole('button', { name: /Support replied/ });
}

describe('a message in the foreground', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithPermission();
    await sendNotification(phone);
  });

  test('shows a banner', () => {
    expect(queryBanner()).toBeOnTheScreen();
  });

  test('shows no system notification', () => {
    expect(listDisplayedTitles(phone)).toEqual([]);
  });
});

describe('a message in the background', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithPermission();
    await setAppState('background');
    await sendNotification(phone);
    await setAppState('active');
  });

  test('shows a system notification', () => {
    expect(listDisplayedTitles(phone)).toEqual(['Support replied']);
  });

  test('shows no banner', () => {
    expect(queryBanner()).toBeNull();
  });
});

test("a banner does not need the system's permission", async () => {
  await sendNotification(await launchWithPermission('denied'));

  expect(queryBanner()).toBeOnTheScreen();
});

test('a banner is dismissed after 6 seconds', async () => {
  await sendNotification(await launchWithPermission());

  await advanceTimers(6_000);

  expect(queryBanner()).toBeNull();
});

describe('dismissing a banner', () => {
  beforeEach(async () => {
    await sendNotification(await launchWithPermission());
    await pressControl('Dismiss notification');
  });

  test('removes it', () => {
    expect(queryBanner()).toBeNull();
  });

  test('leaves its notification unread', () => {
    expect(screen.getByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });
});

test('a tapped banner marks its notification read', async () => {
  const phone = await launchWithPermission();
  await sendNotification(phone);

  await pressControl(/Support replied/);

  expect(phone.api.home.inbox.unreadCount).toBe(0);
});

test('a message refetches the record that it concerns', async () => {
  const phone = await launchWithPermission();
  phone.api.handlers['GET /draws/:id'] = () => createErrorResponse(404, 'not_found');
  await sendNotification(phone, { kind: 'drawResult', title: 'You won' });
  await pressControl(/You won/);
  const requestCount = phone.api.listRequests('GET /draws/:id').length;

  await sendNotification(phone, { kind: 'drawResult', title: 'You won again' });

  expect(phone.api.listRequests('GET /draws/:id')).toHaveLength(requestCount + 1);
});

test('a message missed while offline is shown on reconnect', async () => {
  const phone = await launchWithPermission();
  await setAirplaneMode(phone, true);
  await sendNotification(phone);

  await setAirplaneMode(phone, false);

  expect(queryBanner()).toBeOnTheScreen();
});

test('a message missed by a disconnected socket is shown when it reconnects', async () => {
  const phone = await launchWithPermission();
  await emitSocketEvent(phone, 'disconnect');
  addInboxItem(phone.api);

  await emitSocketEvent(phone, 'connect');

  expect(queryBanner()).toBeOnTheScreen();
});

test('a message missed while the app was closed is shown at launch', async () => {
  const phone = await launchWithPermission();
  addInboxItem(phone.api);

  await relaunchApp(phone);

  expect(queryBanner()).toBeOnTheScreen();
});

test('a missed message that was read on another phone is not shown', async () => {
  const phone = await launchWithPermission();
  addInboxItem(phone.api, { isRead: true });

  await relaunchApp(phone);

  expect(queryBanner()).toBeNull();
});
