import { expect } from '@playwright/test';

import type { Phone } from '../../support/Phone';

/** Waits for `expectedText`, for every skeleton to be replaced and for a sheet to open. */
export async function captureState(phone: Phone, name: string, expectedText: string | RegExp) {
  await expect(phone.getText(expectedText).last()).toBeVisible();
  await expect(phone.getLabelled('Loading')).toHaveCount(0);
  for (const sheet of await phone.page.getByRole('dialog').all()) {
    await expect(sheet).toBeInViewport({ ratio: 0.5 });
  }
  await phone.saveScreenshot(name);
}

/** Scrolls `sectionText` as near to the top of the screen as it goes. */
export async function captureSection(phone: Phone, name: string, sectionText: string | RegExp) {
  await phone.getText(sectionText).evaluate(element => element.scrollIntoView());
  await captureState(phone, name, sectionText);
}

export async function captureOffline(phone: Phone, name: string) {
  await phone.setAirplaneMode(true);
  await captureState(phone, name, "You're offline");
  await phone.setAirplaneMode(false);
}
