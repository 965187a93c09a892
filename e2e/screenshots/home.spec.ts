import { createReturningUser, createUser } from '../support/devServer';
import { expect, test } from '../support/fixtures';

test('first day', async ({ phone }) => {
  await phone.launchAs(await createUser());
  await expect(phone.getText('Day 1: +10 XP')).toBeVisible();
  await expect(phone.getText('Day 1')).toBeVisible();
  await phone.saveScreenshot('home-first-day');
});

test('mining', async ({ phone }) => {
  async function captureHomeAndMining(state: string) {
    await phone.saveScreenshot(`home-mining-${state}`);
    await phone.getButton('Open mining').click({ position: { x: 220, y: 60 } });
    await expect(phone.getText('Full run')).toBeVisible();
    await phone.saveScreenshot(`mining-${state}`);
    await phone.getButton('Back').click();
  }

  await phone.launchAs(
    await createReturningUser({ xpBalance: 3420, ticketBalance: 12, streakDay: 4 }),
  );
  await captureHomeAndMining('idle');

  await phone.getButton('Start mining').click();
  await expect(phone.getText('0 of 80 XP gathered')).toBeVisible();
  await phone.advanceClocks(10_000);
  await expect(phone.getText('27 of 80 XP gathered')).toBeVisible();
  await captureHomeAndMining('running');

  await phone.advanceClocks(20_000);
  await expect(phone.getButton('Claim mined XP')).toBeEnabled();
  await captureHomeAndMining('ready');

  await phone.setAirplaneMode(true);
  await expect(phone.getText("You're offline")).toBeVisible();
  await phone.saveScreenshot('home-offline');

  await phone.setAirplaneMode(false);
  await phone.getButton('Claim mined XP').click();
  await expect(phone.getText('Mined: +80 XP')).toBeVisible();
  await captureHomeAndMining('claimed');
});
