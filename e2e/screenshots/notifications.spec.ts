import { advanceServerClock, callApi } from '../support/devServer';
import { openNotificationSettings, setPermission } from '../support/notifications';
import { createDraw, enterDraw } from '../support/prizes';
import { createTicket } from '../support/tickets';
import { captureState, saveScreenshot } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createOperator, createPlayer, redeemReward } from './support/users';

test('banner and inbox', async ({ phone }) => {
  await seedContent();
  const player = await createPlayer('NovaRider', { xpBalance: 6420, streakDay: 4 });
  const operator = await createOperator();
  const redemption = await redeemReward(player, 'giftCard');
  await callApi(operator, `POST /operator/redemptions/${redemption.id}/approve`);
  await callApi(player, 'POST /notifications/read');
  await enterDraw(player, await createDraw({ prizeTitle: 'Midweek jackpot' }), 3);
  await advanceServerClock(2 * 3600);
  const ticketId = await createTicket(player, {
    category: 'redemption',
    subject: 'When will my gift card arrive?',
    body: 'It was approved two hours ago.',
  });
  await advanceServerClock(25 * 60);
  await phone.launchAs(player);
  await expect(phone.getButton('Inbox, 1 unread')).toBeVisible();
  await captureState(phone, 'notifications-bell', 'Day 4');

  await callApi(operator, `POST /operator/tickets/${ticketId}/messages`, { body: 'Later today.' });
  await expect(phone.getButton('Inbox, 2 unread')).toBeVisible();
  await saveScreenshot(phone, 'notifications-banner');
  await expect(phone.getButton('Dismiss notification')).toBeHidden();

  await phone.getButton(/^Inbox/).click();
  await captureState(phone, 'inbox-unread', 'Your reward is approved');
  await phone.getButton('Mark all read').click();
  await expect(phone.getLabelled('Unread')).toHaveCount(0);
  await captureState(phone, 'inbox-read', 'All caught up');
});

test('toggles', async ({ phone, page }) => {
  await phone.launchAs(await createPlayer());
  await openNotificationSettings(phone);
  await captureState(phone, 'notifications-undetermined', 'Allow notifications');

  await phone.getButton('Allow notifications').click();
  await page.getByRole('switch', { name: /Draw results/ }).uncheck();
  await captureState(phone, 'notifications-granted', 'Draw results');

  await setPermission(phone, 'denied');
  await captureState(phone, 'notifications-denied', 'Open system settings');
});
