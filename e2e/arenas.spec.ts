import { advanceToNextWeek, ensureArena, getSecondsToMondayNoon } from './support/arenas';
import { createReturningUser, createUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import { earnXp } from './support/prizes';

test('a team is created and joined, wins the week, and its reward is claimed', async ({
  phone,
  secondPhone,
}) => {
  const operator = await createUser({ role: 'operator' });
  await advanceToNextWeek(operator);
  await ensureArena(operator);
  const [founder, teammate] = [await createReturningUser(), await createReturningUser()];
  await earnXp(founder, 120);
  await earnXp(teammate, 45);

  await phone.launchAs(founder);
  await phone.getTab('Arena').click();
  await phone.getButton('Create a team').first().click();
  await phone.getLabelled('Team name').fill('Night Owls');
  await phone.getButton('Create team').click();
  await expect(phone.getText('Your team · 1st of 1')).toBeVisible();

  await secondPhone.launchAs(teammate);
  await secondPhone.getTab('Arena').click();
  await secondPhone.getButton('Join a team').click();
  await secondPhone.getButton('Join Night Owls').click();
  await secondPhone.getButton('Join team').click();
  await expect(secondPhone.getLabelled('165 XP')).toBeVisible();

  await phone.advanceClocks(await getSecondsToMondayNoon(operator));
  await phone.getButton(/You won 600 XP/).click();
  await phone.getButton('Claim weekly reward').click();

  await expect(phone.getText('You claimed 600 XP')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getText('Weekly leaderboard')).toBeVisible();
  await expect(phone.getText('You won 600 XP')).toBeHidden();
});
