import { expect, type Locator, type Route } from '@playwright/test';

import { API_URL } from '../../support/environment';
import type { Phone } from '../../support/Phone';
import { saveScreenshot } from './capture';

const API_PATTERN = `${API_URL}/**`;

/**
 * Captures the skeleton, error and offline states of the screen that `openScreen` opens, whose data
 * must not be cached. Then loads the screen with "Try again", and leaves it open.
 */
export async function captureLoadStates(
  phone: Phone,
  screenName: string,
  openScreen: () => Promise<void>,
) {
  const { page } = phone;
  const skeleton = phone.getLabelled('Loading');
  const errorTitle = page.getByRole('heading', { name: "That didn't load" });

  async function captureWhenVisible(stateName: string, locator: Locator) {
    await expect(locator.first()).toBeVisible();
    await saveScreenshot(phone, `${stateName}-${screenName}`);
  }

  const heldRoutes: Route[] = [];
  await page.route(API_PATTERN, route => heldRoutes.push(route));
  await openScreen();
  await captureWhenVisible('loading', skeleton);

  await page.route(API_PATTERN, route => route.abort());
  await Promise.all(heldRoutes.map(route => route.abort()));
  await phone.setAirplaneMode(true);
  await captureWhenVisible('offline', page.getByRole('heading', { name: 'No connection' }));

  await phone.setAirplaneMode(false);
  await phone.waitForRequests();
  await captureWhenVisible('error', errorTitle);

  await page.unroute(API_PATTERN);
  await phone.getButton('Try again').click();
  await expect(errorTitle.or(skeleton)).toHaveCount(0);
}
