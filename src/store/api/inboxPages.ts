import { generatedApi, type InboxPage } from './generatedApi';
import { definePagedQuery } from './pagination';

export const { useInboxPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    inboxPages: definePagedQuery<InboxPage>(build, {
      query: () => ({ url: '/notifications' }),
      tag: 'notifications',
    }),
  }),
});
