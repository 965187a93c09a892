import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, relaunchApp, setAppState } from '../../../test/appSteps';
import {
  createPhoneWithPermission,
  findReminder,
  sendNotification,
} from '../../../test/notificationSteps';
import { storeSession } from '../../../test/testPhone';

async function openSettings(permission = 'granted', role = 'player') {
  const phone = await createPhoneWithPermission(permission);
  phone.api.home.user.role = role;
  await launchApp(phone);
  await pressControl('Inbox');
  await pressControl('Notification settings');
  return phone;
}

test.each([
  ['player', 7],
  ['operator', 9],
])('the %s role starts with %i toggles on', async (role, expectedCount) => {
  await openSettings('granted', role);

  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(expectedCount);
});

test('turning a reminder off cancels it', async () => {
  const phone = await openSettings();

  await pressControl(/Streak at risk/, 'switch');

  expect(findReminder(phone, 'streakAtRisk')).toBeUndefined();
});

test('turning a reminder back on schedules it', async () => {
  const phone = await openSettings();
  await pressControl(/Streak at risk/, 'switch');

  await pressControl(/Streak at risk/, 'switch');

  expect(findReminder(phone, 'streakAtRisk')).toBeDefined();
});

test('a kind that is off shows no banner', async () => {
  const phone = await openSettings();
  await pressControl(/Support replies/, 'switch');

  await sendNotification(phone);

  expect(screen.queryByText('Support replied')).toBeNull();
});

test('a toggle does not apply to another user of the phone', async () => {
  const phone = await openSettings();
  await pressControl(/Streak at risk/, 'switch');
  phone.api.home.user.id = 'player-2';
  await storeSession(phone);

  await relaunchApp(phone);

  expect(findReminder(phone, 'streakAtRisk')).toBeDefined();
});

test('a denied permission locks every toggle as "Off in system settings"', async () => {
  await openSettings('denied');

  const lockedState = { name: /Off in system settings/, checked: false, disabled: true };
  expect(screen.getAllByRole('switch', lockedState)).toHaveLength(7);
});

test('a denied permission offers the system settings', async () => {
  const phone = await openSettings('denied');

  await pressControl('Open system settings');

  expect(phone.notificationCenter.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the permission is read again on return to the foreground', async () => {
  const phone = await openSettings('denied');
  await setAppState('background');
  phone.notificationCenter.setPermission('granted');

  await setAppState('active');

  expect(screen.getByRole('switch', { name: /Mining done/ })).toBeChecked();
});

test('allowing notifications from the settings schedules the reminders', async () => {
  const phone = await openSettings('undetermined');

  await pressControl('Allow notifications');

  expect(findReminder(phone, 'streakAtRisk')).toBeDefined();
});
