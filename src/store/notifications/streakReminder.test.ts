/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildStreak } from '../../../dev/memoryApi/streak';
import { planStreakReminder } from './reminders';

function planAfterClaim(timeZone, claimedAt) {
  setTimeZone(timeZone);
  return planStreakReminder(buildStreak({ getEpochMs: () => Date.parse(claimedAt) }, 3, true));
}

test.each([
  ['UTC', '2027-01-04T09:00Z', '2027-01-05T20:00Z'],
  ['Asia/Kolkata', '2027-01-04T09:00+05:30', '2027-01-05T20:00+05:30'],
  ['Pacific/Auckland', '2027-01-04T09:00+13:00', '2027-01-04T20:00+13:00'],
  ['Pacific/Auckland', '2027-01-04T14:00+13:00', '2027-01-05T20:00+13:00'],
  ['America/Los_Angeles', '2027-01-04T09:00-08:00', '2027-01-04T20:00-08:00'],
  ['America/Los_Angeles', '2027-01-04T17:00-08:00', '2027-01-05T20:00-08:00'],
  ['America/New_York', '2027-07-05T09:00-04:00', '2027-07-05T20:00-04:00'],
])('in %s, a claim at %s sets the reminder for %s', (timeZone, claimedAt, expectedTime) => {
  expect(planAfterClaim(timeZone, claimedAt).dueAt).toEqual(new Date(expectedTime));
});

test.each([
  ['Europe/Berlin', '2027-03-27T09:00+01:00', '2027-03-28T20:00+02:00'],
  ['Europe/Berlin', '2027-10-30T09:00+02:00', '2027-10-31T20:00+01:00'],
  ['America/Los_Angeles', '2027-03-13T17:00-08:00', '2027-03-14T20:00-07:00'],
])('in %s, the DST change after %s keeps 20:00 local', (timeZone, claimedAt, expectedTime) => {
  expect(planAfterClaim(timeZone, claimedAt).dueAt).toEqual(new Date(expectedTime));
});

test('a UTC day without a 20:00 local has its reminder two hours before it ends', () => {
  const reminder = planAfterClaim('America/Halifax', '2027-11-06T12:00Z');

  expect(reminder.dueAt).toEqual(new Date('2027-11-07T22:00Z'));
});

test('a UTC day that contains 20:00 local twice uses the later one', () => {
  const reminder = planAfterClaim('America/Halifax', '2027-03-13T12:00Z');

  expect(reminder.dueAt).toEqual(new Date('2027-03-14T20:00-03:00'));
});

test("in Los Angeles, Monday evening's reminder names Tuesday's local deadline", () => {
  const reminder = planAfterClaim('America/Los_Angeles', '2027-01-04T09:00-08:00');

  expect(reminder.body).toBe('Open Playlode by tomorrow at 16:00 to collect 40 XP.');
});
