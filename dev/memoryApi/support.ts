import type {
  Role,
  ThreadMessage,
  ThreadMessagePage,
  TicketPage,
  TicketQueuePage,
  TicketQueueSummary,
  TicketReview,
} from '../../src/store/api/generatedApi';
import type { RouteHandlers } from './routes';

const CREATED_AT = '2027-01-06T09:00:00Z';

export function buildMessage(authorRole: Role, body: string): ThreadMessage {
  return { id: `message:${body}`, ticketId: 'ticket-1', authorRole, body, createdAt: CREATED_AT };
}

export function buildTicket(overrides: Partial<TicketReview> = {}): TicketReview {
  return {
    id: 'ticket-1',
    userId: 'user-2',
    category: 'rewards',
    subject: 'Missing game XP',
    state: 'open',
    lastMessage: buildMessage('player', 'I played for ten minutes.'),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    stateChangedAt: CREATED_AT,
    ledgerEntry: null,
    redemption: null,
    reportedUser: null,
    reportedTeam: null,
    player: {
      id: 'user-2',
      displayName: 'Amara',
      avatarKey: 'avatar-02',
      status: 'active',
      suspensionReason: null,
      xpBalance: 3420,
      createdAt: CREATED_AT,
    },
    ...overrides,
  };
}

/** Serves `ticket` to both the player and the operator, and applies their changes to it. */
export function createTicketHandlers(ticket: TicketReview): RouteHandlers {
  const olderMessages: ThreadMessage[] = [];

  function createThreadHandlers(path: string, authorRole: Role): RouteHandlers {
    return {
      [`GET ${path}`]: () => ticket,
      [`GET ${path}/messages`]: (): ThreadMessagePage => ({
        items: [ticket.lastMessage, ...olderMessages],
        nextCursor: null,
      }),
      [`POST ${path}/messages`]: ({ body }): ThreadMessage => {
        olderMessages.unshift(ticket.lastMessage);
        ticket.lastMessage = buildMessage(authorRole, String(body.body));
        ticket.state = authorRole === 'player' ? 'open' : 'answered';
        return ticket.lastMessage;
      },
      [`POST ${path}/close`]: () => Object.assign(ticket, { state: 'closed' }),
      [`POST ${path}/reopen`]: () => Object.assign(ticket, { state: 'open' }),
    };
  }

  return {
    'GET /tickets': (): TicketPage => ({ items: [ticket], nextCursor: null }),
    'POST /tickets': () => ticket,
    'POST /name-reports': () => ticket,
    'GET /operator/tickets': ({ query }): TicketQueuePage => ({
      items: query.get('state') === ticket.state ? [ticket] : [],
      nextCursor: null,
    }),
    'GET /operator/tickets/summary': (): TicketQueueSummary => ({
      waitingCount: ticket.state === 'open' ? 1 : 0,
      isCountCapped: false,
      oldestWaitingSince: ticket.state === 'open' ? ticket.stateChangedAt : null,
    }),
    ...createThreadHandlers('/tickets/:id', 'player'),
    ...createThreadHandlers('/operator/tickets/:id', 'operator'),
  };
}
