import { screen } from '@testing-library/react-native';

import { buildTask } from '../../../dev/memoryApi/tasks';
import { launchApp, pressControl } from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';

async function launchWithTasks(...tasks) {
  const phone = await createSignedInPhone();
  phone.api.home.tasks.items = tasks;
  await launchApp(phone);
}

test('a task shows its progress', async () => {
  await launchWithTasks(buildTask({ kind: 'playMinutes', progress: 4, target: 10 }));

  expect(screen.getByText('4/10')).toBeOnTheScreen();
});

test('a task shows its ticket reward', async () => {
  await launchWithTasks(buildTask({ ticketReward: 2 }));

  expect(screen.getByLabelText('2 tickets')).toBeOnTheScreen();
});

test('an incomplete task opens the screen where it is done', async () => {
  await launchWithTasks(buildTask({ kind: 'mineOnce', title: 'Start a run' }));

  await pressControl(/Start a run/);

  expect(screen.getByRole('heading', { name: 'Mining' })).toBeOnTheScreen();
});

test('claiming a task raises the balance', async () => {
  await launchWithTasks(buildTask({ progress: 1 }));

  await pressControl('Claim: Share your code');

  expect(screen.getByLabelText('Balance: 20 XP')).toBeOnTheScreen();
});

test('only unclaimed tasks of earlier days are counted as waiting', async () => {
  await launchWithTasks(
    buildTask({ id: 'task-1', date: '2027-01-05', progress: 1 }),
    buildTask({ id: 'task-2', date: '2027-01-05', progress: 1, claimed: true }),
  );

  expect(screen.getByText('1 reward still to claim')).toBeOnTheScreen();
});

test('a day without tasks says so', async () => {
  await launchWithTasks();

  expect(screen.getByText('No tasks today')).toBeOnTheScreen();
});
