import { PREVIEW_URL } from '../support/environment';
import type { Phone } from '../support/Phone';
import { captureState } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createOperator } from './support/users';

async function captureSkeleton(phone: Phone, screenName: string) {
  await expect(phone.getLabelled('Loading').first()).toBeVisible();
  await phone.saveScreenshot(`loading-${screenName}`);
}

function isApiUrl(url: URL) {
  return url.origin !== PREVIEW_URL;
}

/** No later API request gets a response. */
async function holdRequests(phone: Phone) {
  await phone.page.route(isApiUrl, () => {});
}

test.beforeEach(async ({ phone }) => {
  await seedContent();
  await phone.launchAs(await createOperator());
});

test("the player's skeletons", async ({ phone }) => {
  await holdRequests(phone);
  for (const tabName of ['Games', 'Prizes', 'Wallet', 'Arena']) {
    await phone.getTab(tabName).click();
    await captureSkeleton(phone, tabName.toLowerCase());
  }

  await phone.getTab('Home').click();
  const buttonsByScreen = { inbox: 'Inbox', refer: /Invite friends/, profile: 'Profile' };
  for (const [screenName, buttonName] of Object.entries(buttonsByScreen)) {
    await phone.getButton(buttonName).click();
    await captureSkeleton(phone, screenName);
    await phone.getButton('Back').click();
  }
});

test("the operator's skeletons", async ({ phone }) => {
  await phone.getButton('Profile').click();
  await phone.getButton(/^Operator console/).click();
  await expect(phone.getText('Outstanding XP')).toBeVisible();
  await holdRequests(phone);

  const buttonsByScreen = { queue: /Redemptions/, tickets: /^Tickets/, players: 'Players' };
  for (const [screenName, buttonName] of Object.entries(buttonsByScreen)) {
    await phone.getButton(buttonName).click();
    await captureSkeleton(phone, screenName);
    await phone.getButton('Back').click();
  }
});

test('failed requests', async ({ phone, page }) => {
  await page.route(isApiUrl, route => route.abort());
  await phone.getTab('Wallet').click();
  await captureState(phone, 'failure-wallet', "That didn't load");
  await phone.getTab('Home').click();
  await phone.getButton('Inbox').click();
  await captureState(phone, 'failure-inbox', "That didn't load");
});

test('offline with nothing cached', async ({ phone }) => {
  await phone.setAirplaneMode(true);
  await phone.getTab('Games').click();
  await captureState(phone, 'failure-offline', 'No connection');
});
