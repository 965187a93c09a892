import { screen } from '@testing-library/react-native';

import { buildGame, createGameHandlers } from '../dev/memoryApi/games';
import { advanceWithActivity } from '../dev/standIns/gameActivity';
import { applyChange, launchApp, pressControl } from './appSteps';
import { createSignedInPhone, type TestPhone } from './testPhone';

export async function createGamePhone(games = [buildGame()]) {
  const phone = await createSignedInPhone();
  Object.assign(phone.api.handlers, createGameHandlers(games));
  return phone;
}

export async function openGamesTab(phone: TestPhone) {
  await launchApp(phone);
  await pressControl('Games', 'tab');
}

/** The callbacks through which the web view reports to the app. */
export function getGameView() {
  return screen.getByTestId('game-view', { includeHiddenElements: true }).props;
}

export async function openGame(phone: TestPhone) {
  await openGamesTab(phone);
  await pressControl('Play Gem Merge');
}

export async function loadAndPlay(phone: TestPhone, seconds: number) {
  await applyChange(getGameView().onLoad);
  await applyChange(() => advanceWithActivity(phone.clock, getGameView(), seconds));
}

export async function playGame(phone: TestPhone, seconds: number) {
  await openGame(phone);
  await loadAndPlay(phone, seconds);
}

export async function leaveGame() {
  await pressControl('Close game');
  await pressControl(/^Leave/);
}

export function listSubmissions(phone: TestPhone) {
  return phone.api.listRequests('POST /game-sessions').map(request => request.body);
}

/** Each step of a test also takes a fraction of a second, which rounding removes. */
export function listSubmittedMinutes(phone: TestPhone) {
  return listSubmissions(phone).map(({ playedSeconds }) => Number((playedSeconds / 60).toFixed(1)));
}
