import {
  generatedApi,
  type GetTeamLeaderboardApiArg,
  type ListTeamsApiArg,
  type TeamLeaderboard,
  type TeamPage,
} from './generatedApi';
import { CURSOR_PAGINATION, type PageParameters } from './pagination';

export const { useTeamPagesInfiniteQuery, useTeamLeaderboardPagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      teamPages: build.infiniteQuery<TeamPage, ListTeamsApiArg, PageParameters>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/teams',
          params: { ...queryArg, ...pageParam },
        }),
        providesTags: ['arenas'],
      }),
      teamLeaderboardPages: build.infiniteQuery<
        TeamLeaderboard,
        GetTeamLeaderboardApiArg,
        PageParameters
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/leaderboard/teams',
          params: { ...queryArg, ...pageParam },
        }),
        providesTags: ['arenas'],
      }),
    }),
  });
