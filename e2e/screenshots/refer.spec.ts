import type { Route } from '@playwright/test';

import { callApi, createReturningUser } from '../support/devServer';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createMissingGames, playThroughApi } from '../support/games';
import type { Phone } from '../support/Phone';
import { registerFriend } from '../support/referrals';

const FRIENDS = [
  { name: 'Amara', avatarKey: 'avatar-02', games: ['Gem Merge', 'Sky Stack', 'Neon Snake'] },
  { name: 'Maximiliana_Wow', avatarKey: 'avatar-04', games: ['Gem Merge', 'Sky Stack'] },
  { name: 'Tomasz', avatarKey: 'avatar-03', games: ['Neon Snake'] },
];

async function scrollToText(phone: Phone, text: string) {
  await phone.getText(text).evaluate(element => element.scrollIntoView());
}

test.beforeAll(createMissingGames);

test('friends', async ({ phone }) => {
  const referrer = await createReturningUser();
  for (const { name, avatarKey, games } of FRIENDS) {
    const friend = await registerFriend(referrer, name, avatarKey);
    for (const title of games) {
      await playThroughApi(friend, title, 600);
    }
  }
  await phone.launchAs(referrer);
  await phone.getButton(/Invite friends/).click();
  await expect(phone.getText('60 XP to the bonus')).toBeVisible();
  await phone.saveScreenshot('refer');
  await scrollToText(phone, 'Your friends');
  await phone.saveScreenshot('refer-friends');

  await phone.setAirplaneMode(true);
  await expect(phone.getText("You're offline")).toBeVisible();
  await phone.saveScreenshot('refer-offline');
});

test('own bonus and no friends', async ({ phone }) => {
  const player = await registerFriend(await createReturningUser(), 'Noor');
  await callApi(player, 'POST /streak/claim');
  await playThroughApi(player, 'Gem Merge', 600);
  await phone.launchAs(player);
  await phone.getButton(/Invite friends/).click();
  await expect(phone.getText('Invite your first friend')).toBeVisible();
  await phone.saveScreenshot('refer-own-bonus');
  await scrollToText(phone, 'Your friends');
  await phone.saveScreenshot('refer-empty');
});

test('loading and failure', async ({ phone, page }) => {
  await phone.launchAs(await createReturningUser());
  const pendingRoute = new Promise<Route>(resolve => page.route(`${API_URL}/referrals`, resolve));
  await phone.getButton(/Invite friends/).click();
  await expect(phone.getLabelled('Loading')).toBeVisible();
  await phone.saveScreenshot('refer-loading');

  await (await pendingRoute).abort();
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.saveScreenshot('refer-failure');
});
