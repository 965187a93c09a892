import type { Point } from './geometry';
import type { Direction } from './grid';

const MIN_SWIPE_DISTANCE = 18;

/** Returns the dominant direction of a drag in CSS pixels, or null while it is too short. */
export function detectSwipeDirection(start: Point, end: Point): Direction | null {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  if (Math.hypot(deltaX, deltaY) < MIN_SWIPE_DISTANCE) {
    return null;
  }
  if (Math.abs(deltaX) > Math.abs(deltaY)) {
    return deltaX > 0 ? 'right' : 'left';
  }
  return deltaY > 0 ? 'down' : 'up';
}
