import { generatedApi, type LedgerPage, type ListLedgerEntriesApiArg } from './generatedApi';
import { definePagedQuery } from './pagination';

export const { useLedgerPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    ledgerPages: definePagedQuery<LedgerPage, ListLedgerEntriesApiArg>(build, {
      query: params => ({ url: '/ledger', params }),
      tag: 'ledger',
    }),
  }),
});
