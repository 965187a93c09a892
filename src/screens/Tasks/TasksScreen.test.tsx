import { screen } from '@testing-library/react-native';

import { createErrorResponse, createPendingResponse } from '../../../dev/memoryApi/routes';
import { buildTask, buildTaskList } from '../../../dev/memoryApi/tasks';
import {
  advanceClock,
  applyChange,
  launchApp,
  pressControl,
  setAirplaneMode,
} from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';

const CLAIM_LABEL = 'Claim: Share your code';
const CLAIM_ROUTE = 'POST /tasks/:id/claim';

async function openTasks(...tasks) {
  const phone = await createSignedInPhone();
  phone.api.home.tasks.items = tasks;
  await launchApp(phone);
  await pressControl('See all');
  return phone;
}

test('an incomplete task has no claim button', async () => {
  await openTasks(buildTask({ progress: 1, target: 2 }));

  expect(screen.queryByRole('button', { name: CLAIM_LABEL })).not.toBeOnTheScreen();
});

test.each([
  ['playMinutes', 'Play', 'Games'],
  ['mineOnce', 'Mine', 'Mining'],
  ['enterDraw', 'Enter', 'Prizes'],
  ['share', 'Share', 'Invite friends'],
] as const)('a %s task opens the screen where it is done', async (kind, label, heading) => {
  await openTasks(buildTask({ kind, title: 'Daily task' }));

  await pressControl(`${label}: Daily task`);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('the summary counts claimed and claimable tasks as done', async () => {
  await openTasks(
    buildTask({ id: 'task-1', progress: 1, claimed: true }),
    buildTask({ id: 'task-2', progress: 1 }),
    buildTask({ id: 'task-3' }),
  );

  expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
});

test("the summary totals today's unclaimed rewards", async () => {
  await openTasks(
    buildTask({ id: 'task-1', progress: 1, claimed: true }),
    buildTask({ id: 'task-2', xpReward: 30, ticketReward: 1 }),
    buildTask({ id: 'task-3', xpReward: 15 }),
    buildTask({ id: 'task-4', progress: 1, date: '2027-01-05' }),
  );

  expect(screen.getByText('45 XP and 1 ticket left to collect')).toBeOnTheScreen();
});

test('the summary counts down to the reset', async () => {
  const phone = await openTasks(buildTask());

  await advanceClock(phone, 4 * 3600 + 30);

  expect(screen.getByText(/^Resets in 7:59:/)).toBeOnTheScreen();
});

test("the next day's tasks appear at the reset", async () => {
  const phone = await openTasks(buildTask());
  const nextTask = buildTask({ title: 'Enter a draw', date: '2027-01-07' });

  await applyChange(() => {
    phone.clock.advanceTime(12 * 3600);
    phone.api.home.tasks = buildTaskList(phone.clock, [nextTask]);
  });

  expect(screen.getByText('Enter a draw')).toBeOnTheScreen();
});

test('a claim announces the XP and the tickets', async () => {
  await openTasks(buildTask({ progress: 1, ticketReward: 2 }));

  await pressControl(CLAIM_LABEL);

  expect(screen.getByText('+20 XP and 2 tickets')).toBeOnTheScreen();
});

test('a task shows as claimed before the refetch', async () => {
  const phone = await openTasks(buildTask({ progress: 1 }));
  phone.api.handlers['GET /home'] = createPendingResponse;

  await pressControl(CLAIM_LABEL);

  expect(screen.getByText('Claimed')).toBeOnTheScreen();
});

test('claiming the last task completes the day', async () => {
  await openTasks(buildTask({ progress: 1 }));

  await pressControl(CLAIM_LABEL);

  expect(screen.getByText('All done!')).toBeOnTheScreen();
});

test('a task claimed on another device shows as claimed', async () => {
  const phone = await openTasks(buildTask({ progress: 1 }));
  phone.api.home.tasks.items = [buildTask({ progress: 1, claimed: true })];

  await pressControl(CLAIM_LABEL);

  expect(screen.getByText('Claimed')).toBeOnTheScreen();
});

test('a claim that got a 5xx can be tried again', async () => {
  const phone = await openTasks(buildTask({ progress: 1 }));
  jest
    .spyOn(phone.api.handlers, CLAIM_ROUTE)
    .mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
  await pressControl(CLAIM_LABEL);

  await pressControl(CLAIM_LABEL);

  expect(screen.getByText('+20 XP')).toBeOnTheScreen();
});

test('an expired claim is explained', async () => {
  const phone = await openTasks(buildTask({ progress: 1 }));
  phone.api.handlers[CLAIM_ROUTE] = () => createErrorResponse(409, 'claim_expired');

  await pressControl(CLAIM_LABEL);

  expect(screen.getByText('The time to claim this has passed.')).toBeOnTheScreen();
});

describe('while offline', () => {
  beforeEach(async () => {
    const phone = await openTasks(buildTask({ progress: 1 }));
    await setAirplaneMode(phone, true);
  });

  test('claiming is disabled', () => {
    expect(screen.getByRole('button', { name: CLAIM_LABEL })).toBeDisabled();
  });

  test('the reason is shown', () => {
    expect(screen.getByText("Available when you're back online.")).toBeOnTheScreen();
  });
});

test('a task of an earlier day shows its expiry', async () => {
  await openTasks(
    buildTask({ progress: 1, date: '2027-01-05', expiresAt: '2027-01-08T00:00:00Z' }),
  );

  expect(screen.getByText('Expires in 1 d 12 h')).toBeOnTheScreen();
});

test('a day without tasks offers a game', async () => {
  await openTasks();

  expect(screen.getByRole('button', { name: 'Play a game' })).toBeOnTheScreen();
});
