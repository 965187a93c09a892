import type { Clock, Services } from '../../src/services/types';
import type { Home, LedgerPage } from '../../src/store/api/generatedApi';
import { createDrawHandlers } from './draws';
import { createDropHandlers } from './drops';
import { buildHome } from './home';
import { createMiningHandlers } from './mining';
import { createNotificationHandlers } from './notifications';
import { PROFILE_HANDLERS } from './profile';
import { createErrorResponse, type MemoryRequest, type RouteHandlers } from './routes';
import { getTimestamp, type MemoryState } from './state';
import { createStreakHandlers } from './streak';
import { createTaskHandlers } from './tasks';

interface MemoryApi extends MemoryState {
  fetch: Services['fetch'];
  /** A test adds or replaces a route by assigning to it. */
  handlers: RouteHandlers;
  requests: MemoryRequest[];
  clearRequests(): void;
  listRequests(route: string): MemoryRequest[];
  listIdempotencyKeys(route: string): (string | null)[];
}

/** The API of the Jest tests: an in-memory ledger on an injected clock. */
export function createMemoryApi(clock: Clock): MemoryApi {
  const state: MemoryState = { clock, home: buildHome(clock), ledger: [], draws: [] };
  const requests: MemoryRequest[] = [];
  const handlers: RouteHandlers = {
    'GET /home': (): Home => ({ ...state.home, serverTime: getTimestamp(clock) }),
    'GET /ledger': (): LedgerPage => ({ items: state.ledger, nextCursor: null }),
    ...PROFILE_HANDLERS,
    'POST /auth/sign-out': () => ({}),
    ...createNotificationHandlers(state),
    ...createStreakHandlers(state),
    ...createDropHandlers(state),
    ...createDrawHandlers(state),
    ...createMiningHandlers(state),
    ...createTaskHandlers(state),
  };

  async function handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    for (const [route, handleRoute] of Object.entries(handlers)) {
      const match = `${request.method} ${pathname}`.match(`^${route.replace(':id', '([^/]+)')}$`);
      if (match !== null) {
        const body = JSON.parse((await request.text()) || '{}');
        const memoryRequest = {
          route,
          id: match[1],
          query: searchParams,
          headers: request.headers,
          body,
        };
        requests.push(memoryRequest);
        const result = await handleRoute(memoryRequest);
        return result instanceof Response ? result : Response.json(result);
      }
    }
    return createErrorResponse(404, 'not_found');
  }

  function listRequests(route: string): MemoryRequest[] {
    return requests.filter(request => request.route === route);
  }

  return {
    ...state,
    fetch: handleRequest,
    handlers,
    requests,
    clearRequests: () => requests.splice(0),
    listRequests,
    listIdempotencyKeys: route =>
      listRequests(route).map(({ headers }) => headers.get('Idempotency-Key')),
  };
}
