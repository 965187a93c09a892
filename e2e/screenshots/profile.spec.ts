import {
  advanceServerClock,
  callApi,
  createReturningUser,
  createUser,
  type TestUser,
} from '../support/devServer';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createMissingGames, playThroughApi } from '../support/games';
import { createUniqueName, getMailedCode } from '../support/guestSteps';
import type { Phone } from '../support/Phone';

async function captureSection(phone: Phone, name: string, sectionText: string | RegExp) {
  await phone.getText(sectionText).scrollIntoViewIfNeeded();
  await phone.saveScreenshot(`profile-${name}`);
}

async function earnForDays(player: TestUser, dayCount: number) {
  for (let day = 0; day < dayCount; day += 1) {
    await callApi(player, 'POST /mining/start');
    await advanceServerClock(86_400);
    await callApi(player, 'POST /mining/claim');
    await callApi(player, 'POST /streak/claim');
  }
}

test('profile and deletion', async ({ phone }) => {
  const player = await createUser({
    displayName: createUniqueName('MoonlightWalker'),
    xpBalance: 1_203_000,
    ticketBalance: 12,
  });
  await createMissingGames();
  await playThroughApi(player, 'Gem Merge', 900);
  await earnForDays(player, 2);
  await phone.launchAs(player);
  await phone.getButton('Profile').click();
  await captureSection(phone, 'top', 'XP collected');
  await captureSection(phone, 'menu', 'Playlode preview');

  await phone.getButton('Edit name and avatar').click();
  await captureSection(phone, 'edit', 'Display name');
  await phone.getButton('Back').click();

  await phone.getButton('How earning works').click();
  await captureSection(phone, 'guide', 'Rewards start from');
  await captureSection(phone, 'guide-games', 'A session pays from');
  await captureSection(phone, 'guide-end', /^Playlode is a pastime/);
  await phone.getButton('Back').click();

  await phone.getButton('Terms of use').click();
  await captureSection(phone, 'terms', 'In short');
  await phone.getButton('Back').click();
  await phone.getButton('Privacy notice').click();
  await captureSection(phone, 'privacy', 'In short');
  await phone.getButton('Back').click();

  await phone.getButton('Delete my account').click();
  await phone.getLabelled('Type DELETE to confirm').fill('DELETE');
  await captureSection(phone, 'deletion', /^This can't be undone/);
  await phone.getButton('Delete for good').click();
  await captureSection(phone, 'deletion-pending', /^Need help/);
});

test('suspended', async ({ phone }) => {
  await phone.page.route(`${API_URL}/home`, async route => {
    const response = await route.fetch();
    const home = await response.json();
    home.user.status = 'suspended';
    home.user.suspensionReason = 'Several accounts sent rewards to one phone number.';
    await route.fulfill({ response, json: home });
  });
  await phone.launchAs(
    await createReturningUser({ displayName: createUniqueName('grind'), xpBalance: 5400 }),
  );
  await captureSection(phone, 'suspended-home', 'Account suspended');

  await phone.getButton('Profile').click();
  await expect(phone.getText('XP collected')).toBeVisible();
  await captureSection(phone, 'suspended', 'Account suspended');
});

test('deletion web page', async ({ phone }) => {
  const { email } = await createUser();
  await phone.page.goto(`${API_URL}/delete-account`);
  await phone.getLabelled("Your account's e-mail").fill(email);
  await captureSection(phone, 'web-email', 'Delete your account');

  await phone.getButton('Send my code').click();
  await phone.getLabelled('Six-digit code').fill('48291');
  await phone.getLabelled('Type DELETE to confirm').fill('DELETE');
  await phone.getButton('Delete for good').click();
  await captureSection(phone, 'web-wrong-code', /That code isn't right/);

  await phone.getLabelled('Six-digit code').fill(await getMailedCode(email));
  await phone.getButton('Delete for good').click();
  await captureSection(phone, 'web-deleted', 'Your account is closed');
});
