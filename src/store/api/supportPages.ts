import {
  generatedApi,
  type ThreadMessage,
  type ThreadMessagePage,
  type TicketPage,
  type TicketQueuePage,
  type TicketState,
} from './generatedApi';
import { definePagedQuery } from './pagination';

const supportApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    ticketPages: definePagedQuery<TicketPage>(build, {
      query: () => ({ url: '/tickets' }),
      tag: 'support',
    }),
    ticketMessagePages: definePagedQuery<ThreadMessagePage, string>(build, {
      query: ticketId => ({ url: `/tickets/${ticketId}/messages` }),
      tag: 'support',
    }),
    ticketQueuePages: definePagedQuery<TicketQueuePage, TicketState>(build, {
      query: state => ({ url: '/operator/tickets', params: { state } }),
      tag: 'support',
    }),
    ticketReviewMessagePages: definePagedQuery<ThreadMessagePage, string>(build, {
      query: ticketId => ({ url: `/operator/tickets/${ticketId}/messages` }),
      tag: 'support',
    }),
  }),
});

export const {
  useTicketPagesInfiniteQuery,
  useTicketMessagePagesInfiniteQuery,
  useTicketQueuePagesInfiniteQuery,
  useTicketReviewMessagePagesInfiniteQuery,
} = supportApi;

/** Shows a stored reply in its author's thread before the refetch has returned it. */
export function cacheSentMessage(message: ThreadMessage) {
  const endpointName =
    message.authorRole === 'player' ? 'ticketMessagePages' : 'ticketReviewMessagePages';
  return supportApi.util.updateQueryData(endpointName, message.ticketId, ({ pages }) => {
    const newestMessages = pages[0]?.items;
    if (newestMessages && !newestMessages.some(({ id }) => id === message.id)) {
      newestMessages.unshift(message);
    }
  });
}
