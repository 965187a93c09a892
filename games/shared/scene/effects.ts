import Phaser from 'phaser';

import { palette } from '../../../src/theme/tokens';
import { DARK_VIOLET, type Hue, WHITE } from '../art/hues';
import { drawGem, drawSparkle } from '../art/shapes';
import type { Point } from '../rules/geometry';
import { addLabel } from './labels';

/** Drawing order. Game objects default to depth 0. */
export const depths = { particles: 1, messages: 2, aboveEffects: 3 };

const SHARD_TEXTURE_SIZE = 64;
const REDUCED_PARTICLE_COUNT = 2;
const SHAKE_DISTANCE = 4;
const POINTS_LABEL_NAME = 'points';

export function prefersReducedMotion(): boolean {
  return window.matchMedia('(prefers-reduced-motion: reduce)').matches;
}

function ensureShardTexture(scene: Phaser.Scene, hue: Hue): string {
  const key = `shard-${hue.base}`;
  if (!scene.textures.exists(key)) {
    const radius = SHARD_TEXTURE_SIZE / 2;
    const graphics = scene.add.graphics().translateCanvas(radius, radius);
    drawGem(graphics, { hue, sideCount: 4, radius })
      .generateTexture(key, SHARD_TEXTURE_SIZE, SHARD_TEXTURE_SIZE)
      .destroy();
  }
  return key;
}

export function emitShards(scene: Phaser.Scene, { x, y }: Point, hue: Hue, count = 12): void {
  const emitter = scene.add.particles(x, y, ensureShardTexture(scene, hue), {
    emitting: false,
    lifespan: { min: 400, max: 750 },
    speed: { min: 70, max: 210 },
    gravityY: 320,
    rotate: { min: 0, max: 360 },
    scale: { start: 0.22, end: 0 },
  });
  emitter.once(Phaser.GameObjects.Particles.Events.COMPLETE, () => emitter.destroy());
  emitter
    .setDepth(depths.particles)
    .explode(prefersReducedMotion() ? REDUCED_PARTICLE_COUNT : count);
}

/** Fades `target` out while tweening the properties in `config`, then destroys it. */
export function fadeOutObject(
  target: Phaser.GameObjects.GameObject,
  config: Omit<Phaser.Types.Tweens.TweenBuilderConfig, 'targets'>,
): void {
  target.scene.tweens.add({
    targets: target,
    alpha: 0,
    onComplete: () => target.destroy(),
    ...config,
  });
}

export function scaleInObject(target: Phaser.GameObjects.GameObject, initialScale = 0): void {
  target.scene.tweens.add({
    targets: target,
    scale: { start: initialScale, to: 1 },
    duration: 220,
    ease: 'Back.easeOut',
  });
}

/** Scales `target` back and forth for the rest of the round. */
export function pulseObject(
  target: Phaser.GameObjects.GameObject,
  scale: number,
  duration: number,
): void {
  if (prefersReducedMotion()) {
    return;
  }
  const { tweens } = target.scene;
  tweens.add({ targets: target, scale, duration, yoyo: true, repeat: -1, ease: 'Sine.easeInOut' });
}

/** Replaces the previous points label, so that quick scores do not overlap. */
export function showPoints(scene: Phaser.Scene, position: Point, points: number): void {
  scene.children.getByName(POINTS_LABEL_NAME)?.destroy();
  const label = addLabel(scene, `+${points}`, { ...position, fontSize: 18 });
  label.setName(POINTS_LABEL_NAME).setStroke(palette.surface, 3).setDepth(depths.messages);
  fadeOutObject(label, { y: position.y - 24, duration: 700, ease: 'Quad.easeIn' });
}

export function showBanner(scene: Phaser.Scene, { x, y }: Point, text: string): void {
  const label = addLabel(scene, text, { x: 0, y: 0, fontSize: 20 });
  const width = label.width + 40;
  const background = scene.add
    .graphics()
    .fillStyle(DARK_VIOLET, 0.8)
    .fillRoundedRect(-width / 2, -22, width, 44, 22);
  const banner = scene.add.container(x, y, [background, label]).setDepth(depths.messages);
  scaleInObject(banner, 0.6);
  fadeOutObject(banner, { delay: 750, duration: 200 });
}

export function shakeCamera(scene: Phaser.Scene): void {
  if (prefersReducedMotion()) {
    return;
  }
  const camera = scene.cameras.main;
  // Phaser multiplies the intensity by the camera's width and zoom.
  camera.shake(180, SHAKE_DISTANCE / (camera.width * camera.zoom));
}

export function addSparkles(scene: Phaser.Scene, positions: readonly Point[]): void {
  for (const position of positions) {
    const sparkle = drawSparkle(scene.add.graphics(position), Phaser.Math.Between(5, 9), WHITE);
    pulseObject(sparkle.setAlpha(0.75), 0.4, Phaser.Math.Between(900, 1800));
  }
}
