import { advanceServerClock } from '../support/devServer';
import {
  enterMailedCode,
  fillRegistration,
  NEW_PASSWORD,
  openWelcome,
  reachDeviceLimit,
  submitLogin,
} from '../support/guestSteps';
import { captureState } from './support/capture';
import { expect, test } from './support/fixtures';
import { createPlayer } from './support/users';

test('intro and sign-up', async ({ phone }) => {
  const { user: friend } = await createPlayer('PixelFox');
  const email = 'nova@example.com';
  await phone.launchApp();
  await captureState(phone, 'access-intro-1', 'earn every day');
  await phone.getButton('Next').click();
  await captureState(phone, 'access-intro-2', 'mine for hours');
  await phone.getButton('Next').click();
  await captureState(phone, 'access-intro-3', 'pick a reward');
  await phone.getButton('Get started').click();

  await phone.getLabelled('Referral code (optional)').fill('K7M2QX9O');
  await captureState(phone, 'access-welcome-invalid-code', /^We don't know that code/);
  await phone.getLabelled('Referral code (optional)').fill(friend.referralCode);
  await captureState(phone, 'access-welcome-valid-code', /^Earn 100 XP/);

  await phone.getButton('Create free account').click();
  await phone.getButton('Send my code').click();
  await captureState(phone, 'access-registration-errors', /^Tick the box/);
  await fillRegistration(phone, email);
  await captureState(phone, 'access-registration', 'At least 8 characters.');
  await phone.getButton('Send my code').click();

  await phone.getLabelled('Six-digit code').fill('482');
  await captureState(phone, 'access-code', /^You can ask for a new code/);
  await phone.getLabelled('Six-digit code').fill('482913');
  await captureState(phone, 'access-code-wrong', /^That code isn't right/);
  await enterMailedCode(phone, email);

  await phone.getLabelled('Display name').fill(friend.displayName);
  await captureState(phone, 'access-name-taken', 'That name is taken.');
  await phone.getLabelled('Display name').fill('Playlode Admin');
  await captureState(phone, 'access-name-not-allowed', /^That name isn't allowed/);
  await phone.getLabelled('Display name').fill('NovaRider');
  await captureState(phone, 'access-name-available', 'Available');

  await advanceServerClock(3600);
  await phone.getButton('Start earning').click();
  await captureState(phone, 'access-name-verification-expired', 'Get a new code');
});

test('sign-in and password reset', async ({ phone }) => {
  const { email } = await createPlayer();
  await openWelcome(phone);
  await submitLogin(phone, { email, password: 'wrong password' });
  await captureState(phone, 'access-login-error', /don't match/);

  await phone.getButton('Forgot password?').click();
  await captureState(phone, 'access-password-recovery', 'Reset your password');
  await phone.getButton('Send my code').click();
  await expect(phone.getText('Check your e-mail')).toBeVisible();
  await phone.advanceClocks(660);
  await enterMailedCode(phone, email);
  await captureState(phone, 'access-code-expired', /^That code has expired/);

  await phone.getButton('Send a new code').click();
  await expect(phone.getText(/^You can ask for a new code/)).toBeVisible();
  await enterMailedCode(phone, email);
  await phone.getLabelled('New password').fill(NEW_PASSWORD);
  await expect(phone.getText('We sent a new code')).toBeHidden();
  await captureState(phone, 'access-password-new', 'Pick a new password');

  await reachDeviceLimit(phone);
  await phone.getButton('Save and sign in').click();
  await captureState(phone, 'access-welcome-device-limit', /^Need help/);
});
