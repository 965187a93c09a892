import { expect, type Page } from '@playwright/test';

import type { TestLogin } from '../../dev/preview/devControls';

/** The app in the preview. Locators match only what is visible, not the screens below. */
export class Phone {
  constructor(readonly page: Page) {}

  async launchApp() {
    await this.page.goto('/phone.html');
    await this.page.waitForFunction(() => 'devControls' in window);
  }

  /** The next launch is signed in with `login`. */
  async selectLogin(login: TestLogin) {
    await this.launchApp();
    await this.page.evaluate(testLogin => window.devControls.selectLogin(testLogin), login);
  }

  async launchAs(login: TestLogin) {
    await this.selectLogin(login);
    await this.launchApp();
    await expect(this.getTab('Home')).toBeVisible();
  }

  async advanceClocks(seconds: number) {
    await this.page.evaluate(value => window.devControls.advanceClocks(value), seconds);
  }

  async setAirplaneMode(isEnabled: boolean) {
    await this.page.evaluate(
      value => window.devControls.phone.network.setAirplaneMode(value),
      isEnabled,
    );
  }

  async waitForRequests() {
    await this.page.evaluate(() => window.devControls.phone.network.waitForRequests());
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getLabelled(label: string | RegExp) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }
}
