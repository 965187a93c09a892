import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { buildStreak } from '../../../dev/memoryApi/streak';
import {
  advanceClock,
  launchApp,
  pressControl,
  relaunchApp,
  setAirplaneMode,
} from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';

const CLAIM_ROUTE = 'POST /streak/claim';

async function createPhoneWithDueStreak() {
  const phone = await createSignedInPhone();
  phone.api.home.streak = buildStreak(phone.clock, 3, false);
  return phone;
}

test('a due streak is claimed on launch', async () => {
  await launchApp(await createPhoneWithDueStreak());

  expect(screen.getByText('Day 4: +40 XP')).toBeOnTheScreen();
});

test('a claimed streak is not claimed again on the next launch', async () => {
  const phone = await createPhoneWithDueStreak();
  await launchApp(phone);

  await relaunchApp(phone);

  expect(phone.api.listRequests(CLAIM_ROUTE)).toHaveLength(1);
});

test('the streak is claimed when the UTC day changes while the app is open', async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);

  await advanceClock(phone, 12 * 3600);

  expect(screen.getByText('Day 2: +20 XP')).toBeOnTheScreen();
});

test('a streak that became due offline is claimed on reconnect', async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);
  await setAirplaneMode(phone, true);
  await advanceClock(phone, 12 * 3600);

  await setAirplaneMode(phone, false);

  expect(screen.getByText('Day 2: +20 XP')).toBeOnTheScreen();
});

test('a claim that got a 5xx can be tried again', async () => {
  const phone = await createPhoneWithDueStreak();
  jest
    .spyOn(phone.api.handlers, CLAIM_ROUTE)
    .mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
  await launchApp(phone);

  await pressControl('Try again');

  expect(screen.getByText('Day 4: +40 XP')).toBeOnTheScreen();
});

test('a suspended player sends no claim', async () => {
  const phone = await createPhoneWithDueStreak();
  phone.api.home.user.status = 'suspended';

  await launchApp(phone);

  expect(phone.api.listRequests(CLAIM_ROUTE)).toHaveLength(0);
});
