import type { PermissionState } from '../../src/services/notificationCenter';
import type { Phone } from './Phone';

export function listReminderKinds(phone: Phone) {
  return phone.page.evaluate(() =>
    window.devControls.phone.notificationCenter
      .getState()
      .scheduledReminders.map(({ kind }) => kind),
  );
}

export async function setPermission(phone: Phone, permission: PermissionState) {
  await phone.page.evaluate(
    value => window.devControls.setNotificationPermission(value),
    permission,
  );
}

export async function openNotificationSettings(phone: Phone) {
  await phone.getButton('Profile').click();
  await phone.getButton(/^Notifications/).click();
}
