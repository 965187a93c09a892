import {
  type GameRecordPage,
  generatedApi,
  type RewardPage,
  type ScheduledArenaPage,
  type ScheduledDrawPage,
  type ScheduledDropPage,
  type ScheduledTaskPage,
  type ScheduleView,
} from './generatedApi';
import { CURSOR_PAGINATION, type PageParameters } from './pagination';

type ContentTag = 'games' | 'tasks' | 'drops' | 'draws' | 'arenas' | 'redemptions';

export const {
  useGameRecordPagesInfiniteQuery,
  useScheduledTaskPagesInfiniteQuery,
  useScheduledDropPagesInfiniteQuery,
  useScheduledDrawPagesInfiniteQuery,
  useScheduledArenaPagesInfiniteQuery,
  useCatalogueItemPagesInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: build => {
    function definePages<Page extends { nextCursor: string | null }, View = void>(
      url: string,
      tag: ContentTag,
    ) {
      return build.infiniteQuery<Page, View, PageParameters>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: view, pageParam }) => ({ url, params: { view, ...pageParam } }),
        providesTags: [tag],
      });
    }
    return {
      gameRecordPages: definePages<GameRecordPage>('/operator/games', 'games'),
      scheduledTaskPages: definePages<ScheduledTaskPage, ScheduleView>('/operator/tasks', 'tasks'),
      scheduledDropPages: definePages<ScheduledDropPage, ScheduleView>('/operator/drops', 'drops'),
      scheduledDrawPages: definePages<ScheduledDrawPage, ScheduleView>('/operator/draws', 'draws'),
      scheduledArenaPages: definePages<ScheduledArenaPage, ScheduleView>(
        '/operator/arenas',
        'arenas',
      ),
      catalogueItemPages: definePages<RewardPage>('/operator/catalogue', 'redemptions'),
    };
  },
});
