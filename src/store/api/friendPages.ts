import { generatedApi, type ReferredFriendPage } from './generatedApi';
import { CURSOR_PAGINATION, type PageParameters } from './pagination';

export const { useFriendPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    friendPages: build.infiniteQuery<ReferredFriendPage, void, PageParameters>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/referrals/friends', params: pageParam }),
      providesTags: ['referrals'],
    }),
  }),
});
