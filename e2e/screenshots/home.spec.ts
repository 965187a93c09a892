import { captureOffline, captureState } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createPlayer } from './support/users';

const NEW_ACCOUNT = { xpBalance: 0, ticketBalance: 0, streakDay: 0, lastStreakDate: null };

test.beforeEach(seedContent);

test('first day', async ({ phone }) => {
  await phone.launchAs(await createPlayer('NovaRider', NEW_ACCOUNT));
  await expect(phone.getText('Day 1')).toBeVisible();
  await captureState(phone, 'home-first-day', 'Day 1: +10 XP');
});

test('mining', async ({ phone }) => {
  async function openMining() {
    await phone.getButton('Open mining').click({ position: { x: 220, y: 60 } });
  }

  await phone.launchAs(await createPlayer('NovaRider', { streakDay: 4 }));
  await captureState(phone, 'home-mining-idle', 'Day 4');
  await openMining();
  await captureState(phone, 'mining-idle', 'Full run');
  await phone.getButton('Back').click();

  await phone.getButton('Start mining').click();
  await expect(phone.getText('0 of 80 XP gathered')).toBeVisible();
  await phone.advanceClocks(10_000);
  await captureState(phone, 'home-mining-running', '27 of 80 XP gathered');
  await openMining();
  await captureState(phone, 'mining-running', 'Full run');
  await phone.getButton('Back').click();

  await phone.advanceClocks(20_000);
  await expect(phone.getButton('Claim mined XP')).toBeEnabled();
  await captureState(phone, 'home-mining-ready', 'Ready to claim');
  await captureOffline(phone, 'home-offline');
  await openMining();
  await captureState(phone, 'mining-ready', 'Full run');
  await phone.getButton(/^Claim/).click();
  await captureState(phone, 'mining-claimed', 'Mined: +80 XP');
});
