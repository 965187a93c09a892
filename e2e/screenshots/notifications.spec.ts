import { advanceServerClock, callApi, createReturningUser } from '../support/devServer';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createUniqueName } from '../support/guestSteps';
import { openNotificationSettings, setPermission } from '../support/notifications';
import { createDraw, enterDraw } from '../support/prizes';
import { createTicket, redeemGiftCard } from '../support/tickets';

test('banner and inbox', async ({ phone }) => {
  const player = await createReturningUser({
    displayName: createUniqueName('Nova'),
    xpBalance: 6420,
    ticketBalance: 12,
    streakDay: 4,
  });
  const operator = await createReturningUser({ role: 'operator' });
  const redemption = await redeemGiftCard(player);
  await callApi(operator, `POST /operator/redemptions/${redemption.id}/approve`);
  await callApi(player, 'POST /notifications/read');
  await enterDraw(player, await createDraw({ prizeTitle: '2,500 XP' }), 3);
  await advanceServerClock(2 * 3600);
  await advanceServerClock(25 * 60);
  await phone.launchAs(player);
  const ticketId = await createTicket(player, {
    category: 'redemption',
    subject: 'When will my gift card arrive?',
    body: 'It was approved two hours ago.',
  });

  await callApi(operator, `POST /operator/tickets/${ticketId}/messages`, { body: 'Later today.' });
  await expect(phone.getButton('Inbox, 2 unread')).toBeVisible();
  await phone.saveScreenshot('notifications-banner');
  await phone.getButton('Dismiss notification').click();
  await phone.saveScreenshot('notifications-bell');

  await phone.getButton(/^Inbox/).click();
  await expect(phone.getText('Your reward is approved')).toBeVisible();
  await phone.saveScreenshot('inbox-unread');

  await phone.setAirplaneMode(true);
  await expect(phone.getButton('Mark all read')).toBeDisabled();
  await phone.saveScreenshot('inbox-offline');

  await phone.setAirplaneMode(false);
  await phone.getButton('Mark all read').click();
  await expect(phone.getText('All caught up')).toBeVisible();
  await expect(phone.getLabelled('Unread')).toHaveCount(0);
  await phone.saveScreenshot('inbox-read');
});

test('inbox without items', async ({ phone, page }) => {
  await phone.launchAs(await createReturningUser());
  await page.route(
    `${API_URL}/notifications*`,
    async route => {
      await expect(phone.getLabelled('Loading')).toBeVisible();
      await phone.saveScreenshot('inbox-loading');
      await route.abort();
    },
    { times: 1 },
  );

  await phone.getButton('Inbox').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.saveScreenshot('inbox-error');

  await phone.getButton('Try again').click();
  await expect(phone.getText('Nothing here yet')).toBeVisible();
  await phone.saveScreenshot('inbox-empty');
});

test('toggles', async ({ phone, page }) => {
  await phone.launchAs(await createReturningUser());
  await openNotificationSettings(phone);
  await expect(phone.getButton('Allow notifications')).toBeVisible();
  await phone.saveScreenshot('notifications-undetermined');

  await phone.getButton('Allow notifications').click();
  await page.getByRole('switch', { name: /Draw results/ }).uncheck();
  await phone.saveScreenshot('notifications-granted');

  await setPermission(phone, 'denied');
  await expect(phone.getButton('Open system settings')).toBeVisible();
  await phone.saveScreenshot('notifications-denied');
});
