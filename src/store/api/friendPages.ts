import { generatedApi, type ReferredFriendPage } from './generatedApi';
import { definePagedQuery } from './pagination';

export const { useFriendPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    friendPages: definePagedQuery<ReferredFriendPage>(build, {
      query: () => ({ url: '/referrals/friends' }),
      tag: 'referrals',
    }),
  }),
});
