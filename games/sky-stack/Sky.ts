import Phaser from 'phaser';

import { WHITE } from '../shared/art/hues';
import type { Graphics } from '../shared/art/shapes';
import type { Point } from '../shared/rules/geometry';
import { addSparkles, prefersReducedMotion } from '../shared/scene/effects';

const NIGHT_COLOR = 0x0b0630;
const MAX_NIGHT_ALPHA = 0.8;
const NIGHT_ALPHA_PER_FLOOR = 0.015;
const CLOUD_WIDTH = 84;
const CLOUD_POSITIONS = [
  { x: 6, y: 130 },
  { x: 272, y: 320 },
  { x: 220, y: 30 },
  { x: -20, y: 430 },
];
const STAR_POSITIONS = [
  { x: 322, y: 96 },
  { x: 44, y: 44 },
  { x: 30, y: 330 },
  { x: 330, y: 440 },
  { x: 130, y: -36 },
];

function drawCloud(graphics: Graphics): Graphics {
  return graphics
    .fillStyle(WHITE, 0.16)
    .fillRoundedRect(0, 0, CLOUD_WIDTH, 20, 10)
    .fillRoundedRect(22, -16, 44, 16, 8);
}

/** The backdrop: drifting clouds, and a sky that darkens as the tower rises. */
export class Sky {
  private readonly nightOverlay: Phaser.GameObjects.Rectangle;
  private readonly clouds: Point[];

  constructor(private readonly scene: Phaser.Scene) {
    this.nightOverlay = scene.add.rectangle(0, 0, 4000, 4000, NIGHT_COLOR).setAlpha(0);
    addSparkles(scene, STAR_POSITIONS);
    this.clouds = CLOUD_POSITIONS.map(position => drawCloud(scene.add.graphics(position)));
  }

  setFloorCount(floorCount: number): void {
    this.nightOverlay.setAlpha(Math.min(floorCount * NIGHT_ALPHA_PER_FLOOR, MAX_NIGHT_ALPHA));
  }

  moveClouds(deltaSeconds: number): void {
    const { left, right } = this.scene.cameras.main.worldView;
    // The view is empty until the first frame has been rendered.
    if (left === right || prefersReducedMotion()) {
      return;
    }
    this.clouds.forEach((cloud, index) => {
      const speed = 4 + index * 2;
      cloud.x = Phaser.Math.Wrap(cloud.x + speed * deltaSeconds, left - CLOUD_WIDTH, right);
    });
  }
}
