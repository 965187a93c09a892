/** The `infiniteQueryOptions` of every list that the API pages with `cursor` and `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: {} as PageParameters,
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }): PageParameters | undefined =>
    nextCursor === null ? undefined : { cursor: nextCursor },
};

export interface PageParameters {
  cursor?: string;
}
