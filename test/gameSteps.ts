import { screen } from '@testing-library/react-native';

import { buildGame, createGameHandlers } from '../dev/memoryApi/games';
import { advanceWithActivity } from '../dev/standIns/gameActivity';
import { applyChange, createSignedInPhone, launchApp, pressControl } from './testPhone';

export async function createPhoneWithGames(games = [buildGame()]) {
  const phone = await createSignedInPhone();
  Object.assign(phone.api.handlers, createGameHandlers(games));
  return phone;
}

export async function openGamesTab(phone) {
  await launchApp(phone);
  await pressControl('Games', 'tab');
}

/** The callbacks through which the web view reports to the app. */
export function getGameView() {
  return screen.getByTestId('game-view', { includeHiddenElements: true }).props;
}

export async function openGame(phone) {
  await openGamesTab(phone);
  await pressControl('Play Gem Merge');
}

export async function loadAndPlay(phone, seconds) {
  await applyChange(getGameView().onLoad);
  await applyChange(() => advanceWithActivity(phone.clock, getGameView(), seconds));
}

export async function playGame(phone, seconds) {
  await openGame(phone);
  await loadAndPlay(phone, seconds);
}

export async function leaveGame() {
  await pressControl('Close game');
  await pressControl(/^Leave/);
}

export function listSubmissions(phone) {
  return phone.api.listRequests('POST /game-sessions').map(request => request.body);
}

/** Each step of a test also takes a fraction of a second, which rounding removes. */
export function listSubmittedMinutes(phone) {
  return listSubmissions(phone).map(({ playedSeconds }) => Number((playedSeconds / 60).toFixed(1)));
}
