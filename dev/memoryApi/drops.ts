import { secondsInHour } from 'date-fns/constants';

import type { DropGrant, PlayerDrop, PlayerDropList } from '../../src/store/api/generatedApi';
import { createRefusal, type RouteHandlers } from './routes';
import { getTimestamp, type MemoryState, postEntry } from './state';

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
        return createRefusal(404, 'not_found');
      }
      if (drop.isGrabbed) {
        return createRefusal(409, 'already_claimed');
      }
      if (drop.remaining === 0) {
        return createRefusal(409, 'drop_exhausted');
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
