import {
  generatedApi,
  type GetTeamLeaderboardApiArg,
  type ListTeamsApiArg,
  type TeamLeaderboard,
  type TeamPage,
} from './generatedApi';
import { definePagedQuery } from './pagination';

export const { useTeamPagesInfiniteQuery, useTeamLeaderboardPagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      teamPages: definePagedQuery<TeamPage, ListTeamsApiArg>(build, {
        query: params => ({ url: '/teams', params }),
        tag: 'arenas',
      }),
      teamLeaderboardPages: definePagedQuery<TeamLeaderboard, GetTeamLeaderboardApiArg>(build, {
        query: params => ({ url: '/leaderboard/teams', params }),
        tag: 'arenas',
      }),
    }),
  });
