import { generatedApi, type PlayerDrawPage } from './generatedApi';
import { CURSOR_PAGINATION, type PageParameters } from './pagination';

export const { usePastDrawPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    pastDrawPages: build.infiniteQuery<PlayerDrawPage, void, PageParameters>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/draws/past', params: pageParam }),
      providesTags: ['draws'],
    }),
  }),
});
