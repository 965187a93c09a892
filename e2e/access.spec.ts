import { callApi, createUser, sendRequest } from './support/devServer';
import { expect, test } from './support/fixtures';
import {
  enterMailedCode,
  NEW_PASSWORD,
  openWelcome,
  reachDeviceLimit,
  registerAccount,
} from './support/guestSteps';

test('a new user signs up and gets the first streak bonus', async ({ phone }) => {
  await openWelcome(phone);

  await registerAccount(phone);

  await expect(phone.getText('Day 1: +10 XP')).toBeVisible();
});

test('signing up with a referral code adds a friend to its owner', async ({ phone }) => {
  const referrer = await createUser();
  await openWelcome(phone);
  await phone
    .getLabelled('Referral code (optional)')
    .fill(referrer.user.referralCode.toLowerCase());
  await expect(phone.getText('Earn 100 XP and you both get 200 XP.')).toBeVisible();

  await registerAccount(phone);

  await expect(phone.getTab('Home')).toBeVisible();
  expect((await callApi(referrer, 'GET /me/figures')).friendCount).toBe(1);
});

test('a password reset signs in with the new password', async ({ phone }) => {
  const { email, deviceId } = await createUser();
  await openWelcome(phone);
  await phone.getButton('Sign in').click();
  await phone.getButton('Forgot password?').click();

  await phone.getLabelled('E-mail').fill(email);
  await phone.getButton('Send my code').click();
  await enterMailedCode(phone, email);
  await phone.getLabelled('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save and sign in').click();

  await expect(phone.getTab('Home')).toBeVisible();
  const login = { email, deviceId, password: NEW_PASSWORD };
  expect((await sendRequest(null, 'POST /auth/session', login)).status).toBe(200);
});

test('the fourth account on a device returns to Welcome with the support address', async ({
  phone,
}) => {
  await openWelcome(phone);
  await reachDeviceLimit(phone);

  await registerAccount(phone);

  await expect(phone.getText(/^Need help\? Write to \S+@/)).toBeVisible();
  await expect(phone.getText(/^This phone already holds/)).toBeVisible();
});
