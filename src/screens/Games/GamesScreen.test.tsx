import { screen } from '@testing-library/react-native';

import { buildGame, buildGameList } from '../../../dev/memoryApi/games';
import { advanceClock } from '../../../test/appSteps';
import { createGamePhone, openGamesTab } from '../../../test/gameSteps';

const SKY_STACK = buildGame({
  id: 'sky',
  title: 'Sky Stack',
  lastPlayedAt: '2027-01-06T09:00:00Z',
});

test("a card shows today's XP against the cap", async () => {
  await openGamesTab(await createGamePhone([buildGame({ xpEarnedToday: 35 })]));

  expect(screen.getByRole('button', { name: 'Play Gem Merge' })).toHaveTextContent(
    /35 of 50 XP today/,
  );
});

test('a card says when its cap is reached', async () => {
  await openGamesTab(await createGamePhone([buildGame({ xpEarnedToday: 50 }), SKY_STACK]));

  expect(screen.getByText('Daily cap reached')).toBeOnTheScreen();
});

test('the game played last is featured', async () => {
  await openGamesTab(await createGamePhone([buildGame(), SKY_STACK]));

  expect(screen.getByRole('button', { name: 'Play Sky Stack now' })).toBeOnTheScreen();
});

test('a game at its cap is not featured', async () => {
  const games = [{ ...SKY_STACK, xpEarnedToday: 50 }, buildGame()];

  await openGamesTab(await createGamePhone(games));

  expect(screen.getByRole('button', { name: 'Play Gem Merge now' })).toBeOnTheScreen();
});

test('the list is refetched when the caps reset', async () => {
  const phone = await createGamePhone([buildGame({ xpEarnedToday: 50 })]);
  await openGamesTab(phone);
  phone.api.handlers['GET /games'] = () => buildGameList([buildGame()]);

  await advanceClock(phone, 12 * 3600);

  expect(await screen.findAllByText('0 of 50 XP today')).toHaveLength(2);
});

test('an offline launch shows the cached games, disabled', async () => {
  const phone = await createGamePhone();
  await openGamesTab(phone);
  screen.unmount();
  phone.network.setAirplaneMode(true);

  await openGamesTab(phone);

  expect(screen.getByRole('button', { name: 'Play Gem Merge' })).toBeDisabled();
});

test('an empty list leads to mining', async () => {
  await openGamesTab(await createGamePhone([]));

  expect(screen.getByRole('button', { name: 'Go to mining' })).toBeOnTheScreen();
});
