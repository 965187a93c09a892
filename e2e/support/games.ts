import { expect } from '@playwright/test';

import type { GameListing } from '../../src/store/api/generatedApi';
import { advanceServerClock, callApi, type TestUser } from './devServer';
import type { Phone } from './Phone';

export async function playThroughApi(user: TestUser, title: string, seconds: number, score = 0) {
  const { items } = await callApi(user, 'GET /games');
  const game = items.find((item: GameListing) => item.title === title);
  const { gameSessionId } = await callApi(user, `POST /games/${game.id}/start`);
  await advanceServerClock(seconds);
  await callApi(user, 'POST /game-sessions', { gameSessionId, playedSeconds: seconds, score });
}

export function getGameFrame(phone: Phone) {
  return phone.page.frameLocator('iframe');
}

export async function waitForGame(phone: Phone) {
  await expect(
    getGameFrame(phone).getByRole('button', { name: 'Play', exact: true }),
  ).toBeVisible();
  await expect(phone.getText('Getting your game ready')).toBeHidden();
}

export async function openGame(phone: Phone, title: string) {
  await phone.getButton(`Play ${title}`).click();
  await waitForGame(phone);
}

export async function simulatePlay(phone: Phone, seconds: number) {
  await phone.page.evaluate(value => window.devControls.simulatePlay(value), seconds);
}

export async function leaveGame(phone: Phone) {
  await phone.getButton('Close game').click();
  await phone.getButton(/^Leave/).click();
}

export async function openReceiptFromLedger(phone: Phone, title: string) {
  await phone.getTab('Wallet').click();
  await phone.getTab('Activity').click();
  await phone.getButton(new RegExp(`^${title}`)).click();
  await phone.getButton(/^See how it was counted/).click();
}
