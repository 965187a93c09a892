import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { callApi, createUser, getLatestMail } from './devServer';
import type { Phone } from './Phone';

export const NEW_PASSWORD = 'correct horse';

export function createUniqueName(prefix: string) {
  return `${prefix}_${randomUUID().slice(0, 4)}`;
}

function createUniqueEmail() {
  return `${createUniqueName('nova')}@example.com`;
}

export async function getMailedCode(email: string) {
  return (await getLatestMail(email)).subject.slice(0, 6);
}

export async function openWelcome(phone: Phone) {
  await phone.launchApp();
  await phone.getButton('Skip').click();
}

export async function reachDeviceLimit(phone: Phone) {
  const deviceId = await phone.page.evaluate(() =>
    window.devControls.phone.services.device.getDeviceId(),
  );
  for (let accountCount = 0; accountCount < 3; accountCount += 1) {
    const { email, password } = await createUser();
    await callApi(null, 'POST /auth/session', { email, password, deviceId });
  }
}

export async function submitLogin(phone: Phone, login: { email: string; password: string }) {
  await phone.getButton('Sign in').click();
  await phone.getLabelled('E-mail').fill(login.email);
  await phone.getLabelled('Password').fill(login.password);
  await phone.getButton('Sign in').click();
}

export async function fillRegistration(phone: Phone, email: string) {
  await phone.getLabelled('E-mail').fill(email);
  await phone.getLabelled('Password').fill(NEW_PASSWORD);
  await phone.page.getByRole('checkbox').click();
}

export async function enterMailedCode(phone: Phone, email: string) {
  await expect(phone.getText('Check your e-mail')).toBeVisible();
  await phone.getLabelled('Six-digit code').fill(await getMailedCode(email));
}

export async function registerAccount(phone: Phone) {
  const email = createUniqueEmail();
  await phone.getButton('Create free account').click();
  await fillRegistration(phone, email);
  await phone.getButton('Send my code').click();
  await enterMailedCode(phone, email);
  await phone.getLabelled('Display name').fill(createUniqueName('Nova'));
  await phone.getButton('Start earning').click();
}
