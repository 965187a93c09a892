import type {
  CurrentArena,
  OwnTeam,
  RankedTeam,
  TeamListItem,
  TeamPage,
} from '../../src/store/api/generatedApi';
import type { RouteHandlers } from './routes';

export const ARENA: CurrentArena = {
  id: 'arena-1',
  name: 'Crystal Cup',
  weekStart: '2027-01-04',
  endsAt: '2027-01-11T00:00:00Z',
  teamSize: 5,
  teamCount: 14,
  rewardXp: 100,
  state: 'open',
  ownTeam: null,
};

export const RIVAL_TEAM: RankedTeam & TeamListItem = {
  id: 'team-1',
  name: 'Quartz Crew',
  memberCount: 1,
  score: 2350,
  rank: 1,
  avatarKeys: ['avatar-02'],
};

export const OWN_TEAM: OwnTeam = {
  id: 'team-2',
  name: 'Night Owls',
  memberCount: 1,
  score: 1840,
  rank: 2,
  teamAhead: RIVAL_TEAM,
  members: [
    { userId: 'player-1', displayName: 'NovaRider', avatarKey: 'avatar-01', xpEarned: 1840 },
  ],
};

/** Creating or joining any team puts the player in `OWN_TEAM`. */
export function createArenaHandlers(initialArenas: CurrentArena[]): RouteHandlers {
  let arenas = initialArenas;

  function enterTeam(): OwnTeam {
    arenas = arenas.map(arena => ({ ...arena, ownTeam: OWN_TEAM }));
    return OWN_TEAM;
  }

  return {
    'GET /arenas': () => ({ items: arenas }),
    'GET /teams': ({ query }): TeamPage => {
      const memberCount = query.get('availability') === 'full' ? ARENA.teamSize : 1;
      return { items: [{ ...RIVAL_TEAM, memberCount }], nextCursor: null };
    },
    'POST /teams': enterTeam,
    'POST /teams/:id/join': enterTeam,
  };
}
