import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { advanceClock, launchApp, pressControl } from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';

async function startMining(phone) {
  await launchApp(phone);
  await pressControl('Open mining');
  await pressControl('Start mining');
}

async function mineForHours(hours) {
  const phone = await createSignedInPhone();
  await startMining(phone);
  await advanceClock(phone, hours * 3600);
  return phone;
}

test('a new run counts down from 8:00:00', async () => {
  await startMining(await createSignedInPhone());

  expect(screen.getByText('8:00:00')).toBeOnTheScreen();
});

test("the countdown ignores the phone's clock", async () => {
  const phone = await createSignedInPhone();
  phone.services.clock = { ...phone.clock, getEpochMs: () => Date.now() + 5 * 3_600_000 };

  await startMining(phone);

  expect(screen.getByText('8:00:00')).toBeOnTheScreen();
});

test('accrued XP follows the elapsed time', async () => {
  await mineForHours(2.75);

  expect(screen.getByText('27 XP')).toBeOnTheScreen();
});

test('claiming a finished run announces 80 XP', async () => {
  await mineForHours(8);

  await pressControl('Claim 80 XP');

  expect(screen.getByText('Mined: +80 XP')).toBeOnTheScreen();
});

describe('a run claimed on another device', () => {
  beforeEach(async () => {
    const phone = await mineForHours(8);
    phone.api.home.mining.run = null;
    await pressControl('Claim 80 XP');
  });

  test('shows as claimed', () => {
    expect(screen.getByRole('button', { name: 'Start mining' })).toBeEnabled();
  });

  test('causes no error', () => {
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('a start that got a 5xx asks to try again', async () => {
  const phone = await createSignedInPhone();
  phone.api.handlers['POST /mining/start'] = () => createErrorResponse(500, 'internal_error');

  await startMining(phone);

  expect(screen.getByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
});
