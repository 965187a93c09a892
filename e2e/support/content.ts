import { expect } from '@playwright/test';

import { openConsole } from './console';
import { createReturningUser } from './devServer';
import type { Phone } from './Phone';

export async function openContent(phone: Phone) {
  await openConsole(phone, await createReturningUser({ role: 'operator' }));
  await phone.getButton(/^Content/).click();
}

export async function openNewForm(phone: Phone, listTitle: string) {
  await openContent(phone);
  await phone.getButton(new RegExp(`^${listTitle}`)).click();
  await phone.getButton(/^New \w+$/).click();
}

export async function fillFields(phone: Phone, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await phone.getLabelled(label).fill(text);
  }
}

export async function chooseOption(phone: Phone, name: string) {
  await phone.page.getByRole('radio', { name, exact: true }).click();
}

export async function pickTime(phone: Phone, label: string, time: Date) {
  await phone.getButton(new RegExp(`^${label}:`)).click();
  await phone.page.locator('dialog input').fill(time.toISOString().slice(0, 16));
  await phone.getButton('Confirm').click();
}

export async function submitNewForm(phone: Phone) {
  await phone.getButton(/^Add \w+$/).click();
  await expect(phone.getText(/^New \w+ added$/)).toBeVisible();
}

export async function confirmAction(phone: Phone, label: string) {
  await phone.getButton(label).click();
  await phone.page
    .getByRole('dialog', { name: `${label}?` })
    .getByRole('button', { name: label })
    .click();
}
