import {
  generatedApi,
  type ThreadMessage,
  type ThreadMessagePage,
  type TicketPage,
  type TicketQueuePage,
  type TicketState,
} from './generatedApi';
import { CURSOR_PAGINATION, type PageParameters } from './pagination';

const supportApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    ticketPages: build.infiniteQuery<TicketPage, void, PageParameters>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/tickets', params: pageParam }),
      providesTags: ['support'],
    }),
    ticketMessagePages: build.infiniteQuery<ThreadMessagePage, string, PageParameters>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: ticketId, pageParam }) => ({
        url: `/tickets/${ticketId}/messages`,
        params: pageParam,
      }),
      providesTags: ['support'],
    }),
    ticketQueuePages: build.infiniteQuery<TicketQueuePage, TicketState, PageParameters>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: state, pageParam }) => ({
        url: '/operator/tickets',
        params: { state, ...pageParam },
      }),
      providesTags: ['support'],
    }),
    ticketReviewMessagePages: build.infiniteQuery<ThreadMessagePage, string, PageParameters>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: ticketId, pageParam }) => ({
        url: `/operator/tickets/${ticketId}/messages`,
        params: pageParam,
      }),
      providesTags: ['support'],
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
