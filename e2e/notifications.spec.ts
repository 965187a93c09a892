import { createReturningUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import {
  listReminderKinds,
  openNotificationSettings,
  setPermission,
} from './support/notifications';
import type { Phone } from './support/Phone';
import { createDraw, enterDraw } from './support/prizes';

async function startMining(phone: Phone) {
  await phone.launchAs(await createReturningUser());
  await phone.getButton('Start mining').click();
  await expect.poll(() => listReminderKinds(phone)).toEqual(['miningDone', 'streakAtRisk']);
}

test('a tapped mining reminder opens the finished run', async ({ phone, page }) => {
  await startMining(phone);
  await phone.advanceClocks(9 * 3600);

  await page.evaluate(() => {
    const center = window.devControls.phone.notificationCenter;
    center.tapMessage(
      center.getState().displayedMessages.find(({ kind }) => kind === 'miningDone')!,
    );
  });

  await expect(phone.getButton('Claim 80 XP')).toBeVisible();
});

test('a reminder emitted in the dev panel opens its screen from a cold start', async ({
  phone,
  page,
}) => {
  await startMining(phone);
  await page.setViewportSize({ width: 1000, height: 1000 });
  await page.goto('/');
  const reminder = page.getByRole('group', { name: 'Mining is done' });

  await reminder.getByRole('button', { name: 'Emit now' }).click();
  await reminder.getByRole('button', { name: 'Tap with the app closed' }).click();

  await expect(page.frameLocator('iframe').getByText('Full run')).toBeVisible();
});

test('a toggle stays off after a restart', async ({ phone, page }) => {
  await startMining(phone);
  await openNotificationSettings(phone);
  const toggle = page.getByRole('switch', { name: /Mining done/ });

  await toggle.click();
  await phone.launchApp();
  await openNotificationSettings(phone);

  await expect(toggle).not.toBeChecked();
  expect(await listReminderKinds(phone)).toEqual(['streakAtRisk']);
});

test('a denied permission shows "Off in system settings" on every toggle', async ({ phone }) => {
  await phone.launchAs(await createReturningUser());
  await openNotificationSettings(phone);

  await setPermission(phone, 'denied');

  await expect(phone.getText('Off in system settings')).toHaveCount(7);
});

test('signing out cancels the reminders', async ({ phone }) => {
  await startMining(phone);
  await phone.getButton('Profile').click();
  await phone.getButton('Sign out').click();

  await phone.getButton('Yes, sign out').click();

  await expect.poll(() => listReminderKinds(phone)).toEqual([]);
});

test('a draw result missed while offline arrives as a banner that opens the draw', async ({
  phone,
}) => {
  const player = await createReturningUser({ ticketBalance: 3 });
  await enterDraw(player, await createDraw({ prizeTitle: '2,500 XP' }), 1);
  await phone.launchAs(player);
  await phone.setAirplaneMode(true);
  await phone.advanceClocks(2 * 3600);

  await phone.setAirplaneMode(false);
  await phone.getButton(/^You won 2,500 XP!/).click();

  await expect(phone.getText('You won!')).toBeVisible();
});
