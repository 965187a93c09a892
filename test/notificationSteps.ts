import { addInboxItem } from '../dev/memoryApi/notifications';
import type { PermissionState } from '../src/services/notificationCenter';
import type { InboxItem } from '../src/store/api/generatedApi';
import { emitSocketEvent } from './appSteps';
import { createSignedInPhone, type TestPhone } from './testPhone';

export async function createPhoneWithPermission(permission: PermissionState) {
  const phone = await createSignedInPhone();
  phone.notificationCenter.setPermission(permission);
  return phone;
}

/** Stores a notification in the inbox and sends it over the socket, as the server does. */
export async function sendNotification(phone: TestPhone, attributes?: Partial<InboxItem>) {
  const item = addInboxItem(phone.api, attributes);
  await emitSocketEvent(phone, 'notificationCreated', item);
}

export function findReminder(phone: TestPhone, kind: string) {
  return phone.notificationCenter
    .getState()
    .scheduledReminders.find(reminder => reminder.kind === kind);
}

export function listDisplayedTitles(phone: TestPhone) {
  return phone.notificationCenter.getState().displayedMessages.map(({ title }) => title);
}
