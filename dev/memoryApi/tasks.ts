import { secondsInDay } from 'date-fns/constants';

import type { Clock } from '../../src/services/types';
import type { DailyTask, DailyTaskList, TaskGrant } from '../../src/store/api/generatedApi';
import { createErrorResponse, type RouteHandlers } from './routes';
import { getTimestamp, type MemoryState, postEntry } from './state';

export function buildTaskList(clock: Clock, items: DailyTask[] = []): DailyTaskList {
  return {
    items,
    today: getTimestamp(clock).slice(0, 10),
    resetsAt: `${getTimestamp(clock, secondsInDay).slice(0, 10)}T00:00:00Z`,
    graceDayCount: 2,
  };
}

/** A task without progress, on the day on which each Jest test starts. */
export function buildTask(overrides: Partial<DailyTask> = {}): DailyTask {
  return {
    id: 'task-1',
    title: 'Share your code',
    kind: 'share',
    target: 1,
    xpReward: 20,
    ticketReward: 0,
    date: '2027-01-06',
    progress: 0,
    claimed: false,
    expiresAt: '2027-01-09T00:00:00Z',
    ...overrides,
  };
}

export function createTaskHandlers(state: MemoryState): RouteHandlers {
  return {
    'POST /tasks/:id/claim': ({ id }): TaskGrant | Response => {
      const task = state.home.tasks.items.find(item => item.id === id);
      if (task === undefined) {
        return createErrorResponse(404, 'not_found');
      }
      if (task.claimed) {
        return createErrorResponse(409, 'already_claimed');
      }
      task.claimed = true;
      if (task.ticketReward > 0) {
        postEntry(state, task.ticketReward, 'task', 'ticket');
      }
      return { ...postEntry(state, task.xpReward, 'task'), ticketsGranted: task.ticketReward };
    },
  };
}
