import { screen } from '@testing-library/react-native';

import { createPendingResponse } from '../../../dev/memoryApi/routes';
import { buildTask, buildTaskList } from '../../../dev/memoryApi/tasks';
import {
  advanceTimers,
  applyChange,
  emitSocketEvent,
  launchApp,
  setAppState,
} from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

test('a balance event updates the balance before the refetch', async () => {
  await launchApp(phone);
  phone.api.handlers['GET /home'] = createPendingResponse;

  await emitSocketEvent(phone, 'balanceChanged', { xpBalance: 200, ticketBalance: 0 });

  expect(screen.getByLabelText('Balance: 200 XP')).toBeOnTheScreen();
});

test('a reconnected socket refetches what it missed', async () => {
  await launchApp(phone);
  phone.socket.emitEvent('disconnect');
  phone.api.home.user.xpBalance = 200;

  await emitSocketEvent(phone, 'connect');

  expect(screen.getByLabelText('Balance: 200 XP')).toBeOnTheScreen();
});

test.each([
  ['background', 1],
  ['inactive', 0],
])('a return from the %s state sends %i requests', async (appState, expectedRequestCount) => {
  await launchApp(phone);
  await setAppState(appState);
  phone.api.clearRequests();

  await setAppState('active');

  expect(phone.api.requests).toHaveLength(expectedRequestCount);
});

test("a suspended player sees the next day's tasks after midnight", async () => {
  phone.api.home.user.status = 'suspended';
  await launchApp(phone);

  await applyChange(() => {
    phone.clock.advanceTime(12 * 3600);
    phone.api.home.tasks = buildTaskList(phone.clock, [buildTask({ date: '2027-01-07' })]);
  });
  await advanceTimers();

  expect(screen.getByText('Share your code')).toBeOnTheScreen();
});
