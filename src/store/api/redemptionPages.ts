import {
  generatedApi,
  type ListRedemptionQueueApiArg,
  type RedemptionPage,
  type RedemptionQueuePage,
} from './generatedApi';
import { definePagedQuery } from './pagination';

export const { useRedemptionPagesInfiniteQuery, useRedemptionQueuePagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      redemptionPages: definePagedQuery<RedemptionPage>(build, {
        query: () => ({ url: '/redemptions' }),
        tag: 'redemptions',
      }),
      redemptionQueuePages: definePagedQuery<RedemptionQueuePage, ListRedemptionQueueApiArg>(
        build,
        {
          query: params => ({ url: '/operator/redemptions', params }),
          tag: 'redemptions',
        },
      ),
    }),
  });
