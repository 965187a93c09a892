import { generatedApi, type PlayerDrawPage } from './generatedApi';
import { definePagedQuery } from './pagination';

export const { usePastDrawPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    pastDrawPages: definePagedQuery<PlayerDrawPage>(build, {
      query: () => ({ url: '/draws/past' }),
      tag: 'draws',
    }),
  }),
});
