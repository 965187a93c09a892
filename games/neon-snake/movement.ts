import type { Direction } from '../shared/rules/grid';
import type { RandomSource } from '../shared/rules/random';
import { getStepsPerSecond, isTurn, type SnakeState, stepSnake } from './rules';

/** A swipe registers late, so one made this early in a step still turns at the last cell. */
const LATE_TURN_PROGRESS = 0.35;
const MAX_QUEUED_TURNS = 2;

/** The snake in continuous time, between two steps of the grid rules. */
export interface Movement {
  state: SnakeState;
  nextState: SnakeState;
  /** The completed fraction of the step from `state` to `nextState`. */
  progress: number;
  queuedTurns: readonly Direction[];
}

export function createMovement(state: SnakeState, random: RandomSource): Movement {
  return {
    state,
    nextState: stepSnake(state, state.direction, random),
    progress: 0,
    queuedTurns: [],
  };
}

export function requestTurn(
  movement: Movement,
  direction: Direction,
  random: RandomSource,
): Movement {
  const { state, nextState, progress, queuedTurns } = movement;
  const lastDirection = queuedTurns[queuedTurns.length - 1] ?? nextState.direction;
  if (!isTurn(lastDirection, direction) || queuedTurns.length >= MAX_QUEUED_TURNS) {
    return movement;
  }
  const isGoingStraight = queuedTurns.length === 0 && nextState.direction === state.direction;
  if (isGoingStraight && (progress < LATE_TURN_PROGRESS || nextState.hasCrashed)) {
    return { ...movement, nextState: stepSnake(state, direction, random) };
  }
  return { ...movement, queuedTurns: [...queuedTurns, direction] };
}

/** Completes at most one step, so `deltaSeconds` must be shorter than a step. */
export function advanceMovement(
  movement: Movement,
  deltaSeconds: number,
  random: RandomSource,
): Movement {
  const progress = movement.progress + deltaSeconds * getStepsPerSecond(movement.state.gemCount);
  if (progress < 1) {
    return { ...movement, progress };
  }
  const state = movement.nextState;
  const [direction = state.direction, ...queuedTurns] = movement.queuedTurns;
  return {
    state,
    nextState: stepSnake(state, direction, random),
    progress: progress - 1,
    queuedTurns,
  };
}
