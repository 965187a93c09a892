import { createReturningUser } from './support/devServer';
import { expect, test } from './support/fixtures';

test('acceptance 3: a mining run pays 80 XP after 8 hours', async ({ phone, page }) => {
  // Holds the countdown at its first value.
  await page.clock.setFixedTime(Date.now());
  await phone.launchAs(await createReturningUser());
  await phone.getButton('Open mining').click({ position: { x: 250, y: 60 } });

  await phone.getButton('Start mining').click();
  await expect(phone.getText('8:00:00')).toBeVisible();
  await phone.advanceClocks(8 * 3600);
  await phone.getButton('Claim 80 XP').click();

  await expect(phone.getText('Mined: +80 XP')).toBeVisible();
  await expect(phone.getButton('Start mining')).toBeEnabled();
});
