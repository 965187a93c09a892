import Phaser from 'phaser';

import { fonts, palette } from '../../../src/theme/tokens';
import type { Point } from '../rules/geometry';

export type Label = Phaser.GameObjects.Text;

interface LabelOptions extends Point {
  fontSize: number;
  color?: string;
}

/** Adds centered text that is rasterized at the camera's zoom, so it is sharp at any size. */
export function addLabel(
  scene: Phaser.Scene,
  text: string,
  { x, y, fontSize, color = palette.content }: LabelOptions,
): Label {
  const camera = scene.cameras.main;
  const label = scene.add
    .text(x, y, text, { fontFamily: fonts.display, fontSize, color, resolution: camera.zoom })
    .setOrigin(0.5);
  const updateResolution = (): Label => label.setResolution(camera.zoom);
  scene.scale.on(Phaser.Scale.Events.RESIZE, updateResolution);
  label.once(Phaser.GameObjects.Events.DESTROY, () =>
    scene.scale.off(Phaser.Scale.Events.RESIZE, updateResolution),
  );
  return label;
}
