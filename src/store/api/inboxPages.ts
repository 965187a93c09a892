import { generatedApi, type InboxPage } from './generatedApi';
import { CURSOR_PAGINATION, type PageParameters } from './pagination';

export const { useInboxPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    inboxPages: build.infiniteQuery<InboxPage, void, PageParameters>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/notifications', params: pageParam }),
      providesTags: ['notifications'],
    }),
  }),
});
