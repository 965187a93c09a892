import type { Clock } from '../types';

// React Native provides this global but does not declare its type.
declare const performance: { now(): number };

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
