import Phaser from 'phaser';

import type { Size } from '../rules/geometry';
import { shakeCamera } from './effects';

export const ROUND_SCENE_KEY = 'round';

/** In CSS pixels. */
export const HUD_HEIGHT = 64;

/** A longer frame slows the game down, so dropped frames cannot end a round. */
const MAX_FRAME_MS = 50;
const GAME_OVER_DELAY_MS = 900;

export interface RoundListener {
  onScoreChange: (score: number) => void;
  onGameOver: () => void;
}

/**
 * One round of a game; a restart creates a new instance. Subclasses draw in world units, and the
 * camera fits `worldSize` into the area below the HUD.
 */
export abstract class RoundScene extends Phaser.Scene {
  protected abstract readonly worldSize: Size;

  constructor(private readonly listener: RoundListener) {
    super(ROUND_SCENE_KEY);
  }

  create(): void {
    this.fitCamera();
    this.scale.on(Phaser.Scale.Events.RESIZE, this.fitCamera, this);
    this.events.once(Phaser.Scenes.Events.DESTROY, () =>
      this.scale.off(Phaser.Scale.Events.RESIZE, this.fitCamera, this),
    );
    this.createRound();
  }

  override update(_time: number, deltaMs: number): void {
    this.updateRound?.(Math.min(deltaMs, MAX_FRAME_MS) / 1000);
  }

  protected abstract createRound(): void;

  protected updateRound?(deltaSeconds: number): void;

  protected reportScore(score: number): void {
    this.listener.onScoreChange(score);
  }

  protected endRound(): void {
    shakeCamera(this);
    this.time.delayedCall(GAME_OVER_DELAY_MS, this.listener.onGameOver);
  }

  private fitCamera(): void {
    const { width, height } = this.worldSize;
    const hudHeight = HUD_HEIGHT / this.scale.zoom;
    const zoom = Math.min(this.scale.width / width, (this.scale.height - hudHeight) / height);
    // A web view has no size until its first layout.
    if (zoom > 0) {
      this.cameras.main
        .setSize(this.scale.width, this.scale.height)
        .setZoom(zoom)
        .centerOn(width / 2, (height - hudHeight / zoom) / 2);
    }
  }
}
