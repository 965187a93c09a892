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
import { definePagedQuery } from './pagination';

export const {
  useGameRecordPagesInfiniteQuery,
  useScheduledTaskPagesInfiniteQuery,
  useScheduledDropPagesInfiniteQuery,
  useScheduledDrawPagesInfiniteQuery,
  useScheduledArenaPagesInfiniteQuery,
  useCatalogueItemPagesInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: build => ({
    gameRecordPages: definePagedQuery<GameRecordPage>(build, {
      query: () => ({ url: '/operator/games' }),
      tag: 'games',
    }),
    scheduledTaskPages: definePagedQuery<ScheduledTaskPage, ScheduleView>(build, {
      query: view => ({ url: '/operator/tasks', params: { view } }),
      tag: 'tasks',
    }),
    scheduledDropPages: definePagedQuery<ScheduledDropPage, ScheduleView>(build, {
      query: view => ({ url: '/operator/drops', params: { view } }),
      tag: 'drops',
    }),
    scheduledDrawPages: definePagedQuery<ScheduledDrawPage, ScheduleView>(build, {
      query: view => ({ url: '/operator/draws', params: { view } }),
      tag: 'draws',
    }),
    scheduledArenaPages: definePagedQuery<ScheduledArenaPage, ScheduleView>(build, {
      query: view => ({ url: '/operator/arenas', params: { view } }),
      tag: 'arenas',
    }),
    catalogueItemPages: definePagedQuery<RewardPage>(build, {
      query: () => ({ url: '/operator/catalogue' }),
      tag: 'redemptions',
    }),
  }),
});
