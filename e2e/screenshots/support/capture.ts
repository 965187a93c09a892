import { expect, test } from '@playwright/test';

import type { Phone } from '../../support/Phone';
import { listLayoutDefects } from './layoutDefects';

/** A layout defect fails the test, but only after its remaining screenshots. */
export async function saveScreenshot({ page }: Phone, name: string) {
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...[...document.images].map(image => image.decode()),
    ]),
  );
  await page.screenshot({ path: `build/${test.info().project.name}/${name}.png` });
  expect.soft(await page.evaluate(listLayoutDefects), `layout defects of ${name}`).toEqual([]);
}

/** Waits for `expectedText`, for every skeleton to be replaced and for a sheet to open. */
export async function captureState(phone: Phone, name: string, expectedText: string | RegExp) {
  await expect(phone.getText(expectedText).last()).toBeVisible();
  await expect(phone.getLabelled('Loading')).toHaveCount(0);
  for (const sheet of await phone.page.getByRole('dialog').all()) {
    await expect(sheet).toBeInViewport({ ratio: 0.25 });
  }
  await saveScreenshot(phone, name);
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
