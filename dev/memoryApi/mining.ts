import { secondsInHour } from 'date-fns/constants';

import type { MiningRun, XpGrant } from '../../src/store/api/generatedApi';
import { createErrorResponse, type RouteHandlers } from './routes';
import { getTimestamp, type MemoryState, postEntry } from './state';

export function createMiningHandlers(state: MemoryState): RouteHandlers {
  const { mining } = state.home;
  return {
    'POST /mining/start': (): MiningRun | Response => {
      if (mining.run !== null) {
        return createErrorResponse(409, 'mining_in_progress');
      }
      mining.run = {
        id: 'mining-run',
        startedAt: getTimestamp(state.clock),
        endsAt: getTimestamp(state.clock, mining.durationSeconds),
        ratePerHour: mining.ratePerHour,
        state: 'running',
      };
      return mining.run;
    },

    'POST /mining/claim': (): XpGrant | Response => {
      if (mining.run === null) {
        return createErrorResponse(409, 'already_claimed');
      }
      if (getTimestamp(state.clock) < mining.run.endsAt) {
        return createErrorResponse(409, 'mining_not_finished');
      }
      mining.run = null;
      return postEntry(
        state,
        (mining.ratePerHour * mining.durationSeconds) / secondsInHour,
        'mining',
      );
    },
  };
}
