import { screen } from '@testing-library/react-native';

import { WEEKLY_REWARD } from '../../../dev/memoryApi/leaderboards';
import { launchApp, pressControl, setAirplaneMode } from '../../../test/appSteps';
import { createArenaPhone, openPreviousWeek } from '../../../test/arenaSteps';

test("Home's card opens the week to claim", async () => {
  const phone = await createArenaPhone({ reward: WEEKLY_REWARD });
  phone.api.home.weeklyRewards = [WEEKLY_REWARD];
  await launchApp(phone);

  await pressControl(/28 Dec–3 Jan · 2nd place and top team/);

  expect(screen.getByRole('button', { name: 'Claim weekly reward' })).toBeEnabled();
});

test('a claim shows as claimed', async () => {
  await openPreviousWeek(await createArenaPhone({ reward: { ...WEEKLY_REWARD } }));

  await pressControl('Claim weekly reward');

  expect(screen.getByText('You claimed 400 XP')).toBeOnTheScreen();
});

describe('a reward claimed on another device', () => {
  beforeEach(async () => {
    const reward = { ...WEEKLY_REWARD };
    await openPreviousWeek(await createArenaPhone({ reward }));
    reward.state = 'claimed';
    await pressControl('Claim weekly reward');
  });

  test('shows as claimed', () => {
    expect(screen.getByText('You claimed 400 XP')).toBeOnTheScreen();
  });

  test('causes no error', () => {
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('an expired reward', () => {
  beforeEach(async () => {
    await openPreviousWeek(
      await createArenaPhone({ reward: { ...WEEKLY_REWARD, state: 'expired' } }),
    );
  });

  test('says so', () => {
    expect(screen.getByText('Your 400 XP reward expired')).toBeOnTheScreen();
  });

  test('has no claim button', () => {
    expect(screen.queryByRole('button', { name: 'Claim weekly reward' })).toBeNull();
  });
});

test('the claim is disabled offline', async () => {
  const phone = await createArenaPhone({ reward: WEEKLY_REWARD });
  await openPreviousWeek(phone);

  await setAirplaneMode(phone, true);

  expect(screen.getByRole('button', { name: 'Claim weekly reward' })).toBeDisabled();
});
