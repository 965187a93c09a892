import { expect, type Locator, type Page } from '@playwright/test';

import { type Direction, DIRECTION_OFFSETS } from '../../games/shared/rules/grid';
import type { BridgeMessage } from '../../games/shared/shell/bridge';
import { API_URL } from '../support/environment';

export const VIEWPORT = { width: 390, height: 760 };

/** Below every dialog, so that a late touch never presses a button. */
const TOUCH_POINT = { x: VIEWPORT.width / 2, y: VIEWPORT.height - 80 };
const SWIPE_DISTANCE = 60;
const PLAY_TIMEOUT_MS = 60_000;

/** Drives a game by touch, and records what it posts to the app. */
export class GamePage {
  readonly messages: BridgeMessage[] = [];

  constructor(private readonly page: Page) {}

  async installBridge(): Promise<void> {
    await this.page.exposeFunction('recordMessage', (message: string) => {
      this.messages.push(JSON.parse(message) as BridgeMessage);
    });
    await this.page.addInitScript(
      'window.ReactNativeWebView = { postMessage: message => window.recordMessage(message) };',
    );
  }

  async startGame(slug: string): Promise<void> {
    await this.page.goto(`${API_URL}/games/${slug}/index.html`);
    await this.tapButton('Play');
  }

  getDialog(name: string): Locator {
    return this.page.getByRole('dialog', { name });
  }

  getPostedScores(): number[] {
    return this.messages.flatMap(message => (message.type === 'score' ? message.score : []));
  }

  clearMessages(): void {
    this.messages.length = 0;
  }

  async tapButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).tap();
  }

  async tapField(): Promise<void> {
    await this.page.touchscreen.tap(TOUCH_POINT.x, TOUCH_POINT.y);
  }

  /** Playwright's touchscreen only taps, so a swipe goes through the DevTools protocol. */
  async swipeField(direction: Direction): Promise<void> {
    const { column, row } = DIRECTION_OFFSETS[direction];
    const end = {
      x: TOUCH_POINT.x + column * SWIPE_DISTANCE,
      y: TOUCH_POINT.y + row * SWIPE_DISTANCE,
    };
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [TOUCH_POINT],
    });
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [end] });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  /** Waits for a posted score above 0, and calls `playMove` before each check. */
  async expectPositiveScore(playMove?: () => Promise<void>): Promise<void> {
    const getHighestScore = async (): Promise<number> => {
      await playMove?.();
      return Math.max(0, ...this.getPostedScores());
    };
    await expect
      .poll(getHighestScore, { intervals: [100], timeout: PLAY_TIMEOUT_MS })
      .toBeGreaterThan(0);
  }

  /** Whether the canvas changes during the next ten frames. */
  isAnimating(): Promise<boolean> {
    return this.page.locator('canvas').evaluate(async (canvas: HTMLCanvasElement) => {
      const images = new Set<string>();
      for (let frame = 0; frame < 10 && images.size < 2; frame += 1) {
        await new Promise(requestAnimationFrame);
        images.add(canvas.toDataURL());
      }
      return images.size > 1;
    });
  }
}
