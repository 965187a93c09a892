import { AppState, type AppStateStatus } from 'react-native';

import { addInboxItem } from '../dev/memoryApi/notifications';
import type { PermissionState } from '../src/services/notificationCenter';
import type { InboxItem } from '../src/store/api/generatedApi';
import { applyChange, createSignedInPhone, type createTestPhone } from './testPhone';

type TestPhone = ReturnType<typeof createTestPhone>;

export async function createPhoneWithPermission(permission: PermissionState) {
  const phone = await createSignedInPhone();
  phone.notificationCenter.setPermission(permission);
  return phone;
}

/** Stores a notification in the inbox and sends it over the socket, as the server does. */
export async function sendNotification(phone: TestPhone, attributes?: Partial<InboxItem>) {
  const item = addInboxItem(phone.api, attributes);
  await applyChange(() => phone.socket.emitEvent('notificationCreated', item));
}

export function findReminder(phone: TestPhone, kind: string) {
  return phone.notificationCenter
    .getState()
    .scheduledReminders.find(reminder => reminder.kind === kind);
}

export function listDisplayedTitles(phone: TestPhone) {
  return phone.notificationCenter.getState().displayedMessages.map(({ title }) => title);
}

export async function changeAppState(appState: AppStateStatus) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await applyChange(() => subscriptions.forEach(([, listener]) => listener(appState)));
}

// The preset's AppState mock never forgets a listener, not even one of an earlier test's app.
beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});
