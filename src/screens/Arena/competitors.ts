import type { AvatarKey, RankedPlayer, RankedTeam } from '../../store/api/generatedApi';

/** A player or a team, as the rows, the podium and the detail sheet show either. */
export interface Competitor {
  id: string;
  name: string;
  score: number;
  /** Null for a team. */
  avatarKey: AvatarKey | null;
  isOwn: boolean;
}

export interface RankedCompetitor extends Competitor {
  rank: number;
  caption?: string;
}

export function convertPlayer(player: RankedPlayer, ownUserId: string): RankedCompetitor {
  const isOwn = player.userId === ownUserId;
  return {
    id: player.userId,
    name: isOwn ? 'You' : player.displayName,
    score: player.xpEarned,
    avatarKey: player.avatarKey,
    rank: player.rank,
    isOwn,
  };
}

export function convertTeam<Team extends Omit<RankedTeam, 'rank'>>(
  team: Team,
  ownTeamId?: string,
): Team & Competitor {
  return { ...team, avatarKey: null, isOwn: team.id === ownTeamId };
}
