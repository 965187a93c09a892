import Phaser from 'phaser';

import type { Point } from '../rules/geometry';
import { type Direction, DIRECTIONS } from '../rules/grid';
import { detectSwipeDirection } from '../rules/swipe';

interface DirectionInputOptions {
  /** Whether one drag can report several directions without the finger lifting. */
  isContinuous: boolean;
  onDirection: (direction: Direction) => void;
}

/** Reports swipes and arrow keys. A swipe is reported during the drag, not on release. */
export function addDirectionInput(
  scene: Phaser.Scene,
  { isContinuous, onDirection }: DirectionInputOptions,
): void {
  let start: Point | null = null;
  const getCssPosition = ({ x, y }: Point): Point => ({
    x: x * scene.scale.zoom,
    y: y * scene.scale.zoom,
  });

  scene.input.on(Phaser.Input.Events.POINTER_DOWN, (pointer: Phaser.Input.Pointer) => {
    start = getCssPosition(pointer);
  });
  scene.input.on(Phaser.Input.Events.POINTER_MOVE, (pointer: Phaser.Input.Pointer) => {
    const position = getCssPosition(pointer);
    const direction = start && pointer.isDown ? detectSwipeDirection(start, position) : null;
    if (direction) {
      start = isContinuous ? position : null;
      onDirection(direction);
    }
  });
  for (const direction of DIRECTIONS) {
    scene.input.keyboard?.on(`keydown-${direction.toUpperCase()}`, () => onDirection(direction));
  }
}
