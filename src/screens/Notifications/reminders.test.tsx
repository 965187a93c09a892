import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  emitSocketEvent,
  launchApp,
  pressControl,
  relaunchApp,
} from '../../../test/appSteps';
import {
  createPhoneWithPermission,
  findReminder,
  listDisplayedTitles,
} from '../../../test/notificationSteps';
import { revokeSignIn } from '../../../test/testPhone';

const HOUR_MS = 3_600_000;
const REMINDER_NOTICE = /We'll remind you when it's done/;

async function startMining(permission = 'granted') {
  const phone = await createPhoneWithPermission(permission);
  await launchApp(phone);
  await pressControl('Start mining');
  return phone;
}

test('permission is not requested at launch', async () => {
  const phone = await createPhoneWithPermission('undetermined');

  await launchApp(phone);

  expect(phone.notificationCenter.getState().permission).toBe('undetermined');
});

test('permission is requested after the first mining start', async () => {
  const phone = await startMining('undetermined');

  expect(phone.notificationCenter.getState().permission).toBe('granted');
});

test('a denied permission is not requested again', async () => {
  const phone = await startMining('denied');

  expect(phone.notificationCenter.getState().permission).toBe('denied');
});

test('the mining reminder is displayed when the run ends', async () => {
  const phone = await startMining();

  await advanceClock(phone, 8 * 3600);

  expect(listDisplayedTitles(phone)).toEqual(['Mining is done']);
});

test("a reminder's time is converted to the phone's clock", async () => {
  const phone = await createPhoneWithPermission('granted');
  phone.services.clock = { ...phone.clock, getEpochMs: () => Date.now() + 5 * HOUR_MS };
  await launchApp(phone);

  await pressControl('Start mining');

  const endsAtMs = Date.parse(phone.api.home.mining.run.endsAt);
  expect(findReminder(phone, 'miningDone').triggerEpochMs).toBe(endsAtMs + 5 * HOUR_MS);
});

test('an entered draw has a reminder 5 minutes after it closes', async () => {
  const phone = await createPhoneWithPermission('granted');
  phone.api.home.enteredDraws = [
    { id: 'draw-1', prizeTitle: '2,500 XP', closesAt: '2027-01-06T18:00:00Z' },
  ];

  await launchApp(phone);

  expect(findReminder(phone, 'drawResult')).toMatchObject({
    refId: 'draw-1',
    triggerEpochMs: Date.parse('2027-01-06T18:05:00Z'),
  });
});

test("claiming a day's streak moves its reminder to the next day", async () => {
  const phone = await createPhoneWithPermission('granted');
  await launchApp(phone);

  await advanceClock(phone, 24 * 3600);
  await relaunchApp(phone);

  expect(findReminder(phone, 'streakAtRisk').triggerEpochMs).toBe(
    Date.parse('2027-01-08T20:00:00Z'),
  );
});

test("a suspension cancels the player's reminders", async () => {
  const phone = await startMining();
  phone.api.home.user.status = 'suspended';

  await emitSocketEvent(phone, 'accountChanged');

  expect(phone.notificationCenter.getState().scheduledReminders).toEqual([]);
});

describe('a forced sign-out', () => {
  let phone;

  beforeEach(async () => {
    phone = await startMining();
    phone.notificationCenter.emitReminder(findReminder(phone, 'miningDone'));
    revokeSignIn(phone);
    await relaunchApp(phone);
  });

  test('cancels the scheduled reminders', () => {
    expect(phone.notificationCenter.getState().scheduledReminders).toEqual([]);
  });

  test('removes the displayed reminders', () => {
    expect(listDisplayedTitles(phone)).toEqual([]);
  });
});

test('Mining mentions a reminder that is scheduled', async () => {
  await startMining();

  await pressControl('Open mining');

  expect(screen.getByText(REMINDER_NOTICE)).toBeOnTheScreen();
});

test('Mining mentions no reminder without permission', async () => {
  await startMining('denied');

  await pressControl('Open mining');

  expect(screen.queryByText(REMINDER_NOTICE)).toBeNull();
});

test('Mining mentions no reminder once the run has ended', async () => {
  const phone = await startMining();
  await pressControl('Open mining');

  await advanceClock(phone, 8 * 3600);

  expect(screen.queryByText(REMINDER_NOTICE)).toBeNull();
});
