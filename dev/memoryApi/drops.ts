import { secondsInHour } from 'date-fns/constants';

import type {
  DropGrant,
  PlayerDrop,
  PlayerDropList,
  ScheduledDrop,
} from '../../src/store/api/generatedApi';
import { createErrorResponse, type RouteHandlers } from './routes';
import { getTimestamp, type MemoryState, postEntry } from './state';

/** The operator's view of a drop. */
export const DAILY_DROP: ScheduledDrop = {
  id: 'drop-1',
  title: 'Evening drop',
  currency: 'xp',
  amount: 25,
  quantity: 50,
  remaining: 37,
  opensAt: '2027-01-06T11:00:00.123456Z',
  closesAt: '2027-01-06T13:00:00.123456Z',
  status: 'live',
  series: { id: 'series-1', frequency: 'daily' },
};

/** Adds a drop that is live for the next hour. */
export function addDrop(
  { clock, home }: MemoryState,
  overrides: Partial<PlayerDrop> = {},
): PlayerDrop {
  const drop: PlayerDrop = {
    id: `drop-${home.drops.length + 1}`,
    title: 'Evening drop',
    currency: 'xp',
    amount: 25,
    quantity: 50,
    remaining: 37,
    opensAt: getTimestamp(clock),
    closesAt: getTimestamp(clock, secondsInHour),
    isGrabbed: false,
    ...overrides,
  };
  home.drops.push(drop);
  return drop;
}

export function createDropHandlers(state: MemoryState): RouteHandlers {
  return {
    'GET /drops': (): PlayerDropList => ({ items: state.home.drops }),

    'POST /drops/:id/grab': (request): DropGrant | Response => {
      const drop = state.home.drops.find(({ id }) => id === request.id);
      if (drop === undefined) {
        return createErrorResponse(404, 'not_found');
      }
      if (drop.isGrabbed) {
        return createErrorResponse(409, 'already_claimed');
      }
      if (drop.remaining === 0) {
        return createErrorResponse(409, 'drop_exhausted');
      }
      drop.remaining -= 1;
      drop.isGrabbed = true;
      return {
        xpGranted: drop.currency === 'xp' ? drop.amount : 0,
        ticketsGranted: drop.currency === 'ticket' ? drop.amount : 0,
        balances: postEntry(state, drop.amount, 'drop', drop.currency).balances,
        drop,
      };
    },
  };
}
