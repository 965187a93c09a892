import { createReturningUser, createUser } from './support/devServer';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getMailedCode, openWelcome, submitLogin } from './support/guestSteps';

test('acceptance 12: a deleted account is signed out and pending deletion', async ({
  phone,
  secondPhone,
}) => {
  const player = await createReturningUser();
  await phone.launchAs(player);
  await phone.getButton('Profile').click();
  await phone.getButton('Delete my account').click();

  await phone.getLabelled('Type DELETE to confirm').fill('DELETE');
  await phone.getButton('Delete for good').click();

  await expect(phone.getButton('Create free account')).toBeVisible();
  await openWelcome(secondPhone);
  await submitLogin(secondPhone, player);
  await expect(secondPhone.getText(/^Its personal data will be erased on/)).toBeVisible();
  await expect(secondPhone.getText('This account is pending deletion.')).toBeVisible();
});

test('the web page deletes an account with an e-mailed code', async ({ phone }) => {
  const { email } = await createUser();
  await phone.page.goto(`${API_URL}/delete-account`);
  await phone.getLabelled("Your account's e-mail").fill(email);
  await phone.getButton('Send my code').click();

  await phone.getLabelled('Type DELETE to confirm').fill('DELETE');
  await phone.getLabelled('Six-digit code').fill(await getMailedCode(email));
  await phone.getButton('Delete for good').click();

  await expect(phone.getText('Your account is closed')).toBeVisible();
});
