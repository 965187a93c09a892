import { callApi, createReturningUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import { createTask } from './support/tasks';

test('a task completed by sharing pays its XP and tickets', async ({ phone, page }) => {
  await createTask({
    title: 'Tell a friend',
    kind: 'share',
    target: 1,
    xpReward: 20,
    ticketReward: 2,
  });
  await phone.launchAs(await createReturningUser({ ticketBalance: 40 }));
  await phone.getButton(/Tell a friend/).click();
  // The preview's share sheet is a confirmation dialog.
  page.once('dialog', dialog => dialog.accept());
  await phone.getButton('Share my code').click();
  await expect(phone.getText('Thanks for sharing')).toBeVisible();
  await phone.getButton('Back').click();

  await phone.getButton('Claim: Tell a friend').click();

  await expect(phone.getLabelled('Balance: 20 XP')).toBeVisible();
  await expect(phone.getText('42 tickets')).toBeVisible();
});

test('starting a run on Home makes the mining task claimable', async ({ phone }) => {
  await createTask({ title: 'Start a run', kind: 'mineOnce', target: 1, xpReward: 10 });
  await phone.launchAs(await createReturningUser());

  await phone.getButton('Start mining').click();

  await expect(phone.getButton('Claim: Start a run')).toBeEnabled();
});

test('a completed task can be claimed after the day has changed', async ({ phone }) => {
  await createTask({ title: 'Tell a friend', kind: 'share', target: 1, xpReward: 25 });
  const player = await createReturningUser();
  await callApi(player, 'POST /tasks/share');
  await phone.launchAs(player);
  await phone.advanceClocks(24 * 3600);

  await phone.getButton(/still to claim/).click();
  await phone.getButton('Claim: Tell a friend').click();

  await expect(phone.getText('+25 XP')).toBeVisible();
});
