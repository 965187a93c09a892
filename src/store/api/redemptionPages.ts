import {
  generatedApi,
  type ListRedemptionQueueApiArg,
  type RedemptionPage,
  type RedemptionQueuePage,
} from './generatedApi';
import { CURSOR_PAGINATION, type PageParameters } from './pagination';

export const { useRedemptionPagesInfiniteQuery, useRedemptionQueuePagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      redemptionPages: build.infiniteQuery<RedemptionPage, void, PageParameters>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({ url: '/redemptions', params: pageParam }),
        providesTags: ['redemptions'],
      }),
      redemptionQueuePages: build.infiniteQuery<
        RedemptionQueuePage,
        ListRedemptionQueueApiArg,
        PageParameters
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/operator/redemptions',
          params: { ...queryArg, ...pageParam },
        }),
        providesTags: ['redemptions'],
      }),
    }),
  });
