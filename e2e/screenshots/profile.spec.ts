import { advanceServerClock, callApi, type TestUser } from '../support/devServer';
import { API_URL } from '../support/environment';
import { playThroughApi } from '../support/games';
import { getMailedCode } from '../support/guestSteps';
import { captureSection, captureState } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createOperator, createPlayer } from './support/users';

async function earnForDays(player: TestUser, dayCount: number) {
  for (let day = 0; day < dayCount; day += 1) {
    await callApi(player, 'POST /mining/start');
    await advanceServerClock(86_400);
    await callApi(player, 'POST /mining/claim');
    await callApi(player, 'POST /streak/claim');
  }
}

test.beforeEach(seedContent);

test('profile and deletion', async ({ phone }) => {
  const player = await createPlayer('Maximiliana_Woodward', { xpBalance: 1_203_000 });
  await playThroughApi(player, 'Gem Merge', 900);
  await earnForDays(player, 2);
  await phone.launchAs(player);
  await phone.getButton('Profile').click();
  await captureState(phone, 'profile-top', 'XP collected');
  await captureSection(phone, 'profile-menu', 'Playlode preview');

  await phone.getButton('Edit name and avatar').click();
  await captureState(phone, 'profile-edit', 'Display name');
  await phone.getLabelled('Display name').fill('StarMiner');
  await expect(phone.getText('Available')).toBeVisible();
  await phone.getButton('Back').click();
  await captureState(phone, 'profile-edit-discard', 'Leave without saving?');
  await phone.getButton('Discard').click();

  await phone.getButton('How earning works').click();
  await captureState(phone, 'profile-guide', 'Rewards start from');
  await captureSection(phone, 'profile-guide-games', 'A session pays from');
  await captureSection(phone, 'profile-guide-end', /^Playlode is a pastime/);
  await phone.getButton('Back').click();

  await phone.getButton('Terms of use').click();
  await captureState(phone, 'profile-terms', 'In short');
  await phone.getButton('Back').click();
  await phone.getButton('Privacy notice').click();
  await captureState(phone, 'profile-privacy', 'In short');
  await phone.getButton('Back').click();

  await phone.getButton('Sign out').click();
  await captureState(phone, 'profile-sign-out', 'Sign out?');
  await phone.getButton('Stay signed in').click();

  await phone.getButton('Delete my account').click();
  await phone.getLabelled('Type DELETE to confirm').fill('DELETE');
  await captureState(phone, 'profile-deletion', /^This can't be undone/);
  await phone.getButton('Delete for good').click();
  await captureState(phone, 'profile-deletion-pending', /^Need help/);
});

test('suspension and appeal', async ({ phone }) => {
  const player = await createPlayer('xx_grind', { xpBalance: 5400 });
  await callApi(await createOperator(), `POST /operator/players/${player.user.id}/suspend`, {
    reason: 'Several accounts sent rewards to one phone number.',
  });
  await phone.launchAs(player);
  await captureState(phone, 'home-suspended', 'Account suspended');

  await phone.getButton('Profile').click();
  await captureState(phone, 'profile-suspended', 'XP collected');
  await phone.getButton('Appeal').click();
  await captureState(phone, 'support-form-appeal', 'Send ticket');
});

test('deletion web page', async ({ phone }) => {
  const { email } = await createPlayer();
  await phone.page.goto(`${API_URL}/delete-account`);
  await phone.getLabelled("Your account's e-mail").fill(email);
  await captureState(phone, 'profile-web-email', 'Delete your account');

  await phone.getButton('Send my code').click();
  await phone.getLabelled('Six-digit code').fill('48291');
  await phone.getLabelled('Type DELETE to confirm').fill('DELETE');
  await phone.getButton('Delete for good').click();
  await captureState(phone, 'profile-web-wrong-code', /That code isn't right/);

  await phone.getLabelled('Six-digit code').fill(await getMailedCode(email));
  await phone.getButton('Delete for good').click();
  await captureState(phone, 'profile-web-deleted', 'Your account is closed');
});
