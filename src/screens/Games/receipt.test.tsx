import { screen } from '@testing-library/react-native';

import { buildGame, buildReceipt } from '../../../dev/memoryApi/games';
import { pressControl } from '../../../test/appSteps';
import { createGamePhone, leaveGame, playGame } from '../../../test/gameSteps';

const TASK = { id: 'task-1', title: 'Play 10 minutes', target: 10 };

async function finishGame(receiptFields, games = [buildGame()]) {
  const phone = await createGamePhone(games);
  phone.api.handlers['POST /game-sessions'] = () => buildReceipt(receiptFields);
  await playGame(phone, 120);
  await leaveGame();
  return phone;
}

test.each([
  ['+15 XP', { xpBeforeCap: 15, xpGranted: 15 }],
  ['−6 XP', { xpBeforeCap: 21, xpGranted: 15 }],
  ['Daily cap reached', { xpGranted: 0 }],
  ['Too short for XP', { playedSeconds: 42, countedSeconds: 42, xpBeforeCap: 0, xpGranted: 0 }],
  ['One session counts for up to 1 h.', { playedSeconds: 4000, countedSeconds: 3600 }],
  ['Gem Merge · score 4,096', { score: 4096 }],
  ['New personal best', { score: 4096, isPersonalBest: true }],
  ['4 of 10 min', { tasks: [{ ...TASK, progress: 4 }] }],
  ['Complete', { tasks: [{ ...TASK, progress: 10 }] }],
])('the receipt shows "%s"', async (expectedText, receiptFields) => {
  await finishGame(receiptFields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the receipt leads to the other game with the most XP left', async () => {
  const phone = await finishGame({}, [
    buildGame(),
    buildGame({ id: 'sky-stack', title: 'Sky Stack', xpEarnedToday: 30 }),
    buildGame({ id: 'brick-burst', title: 'Brick Burst', xpEarnedToday: 10 }),
  ]);

  await pressControl('Try Brick Burst · 40 XP left');

  expect(phone.api.listRequests('POST /games/:id/start').at(-1).id).toBe('brick-burst');
});

test('the receipt suggests no game that is at its cap', async () => {
  await finishGame({}, [buildGame(), buildGame({ id: 'sky', title: 'Sky', xpEarnedToday: 50 })]);

  expect(screen.queryByRole('button', { name: /^Try/ })).toBeNull();
});
