import { Fragment } from 'react';

import { ArenaCard } from '../../components/Card/ArenaCard';
import { EmptyState } from '../../components/Feedback/EmptyState';
import type { CurrentArena } from '../../store/api/generatedApi';
import { NoTeamCard } from './NoTeamCard';
import { OwnTeamCard } from './OwnTeamCard';

interface ArenaListProps {
  arenas: CurrentArena[];
}

export function ArenaList({ arenas }: ArenaListProps) {
  if (arenas.length === 0) {
    return (
      <EmptyState
        artwork="trophy"
        title="No arena this week"
        message="The weekly leaderboard is still on. Earn XP to climb it."
      />
    );
  }
  return arenas.map(arena => (
    <Fragment key={arena.id}>
      <ArenaCard arena={arena} />
      {arena.ownTeam ? (
        <OwnTeamCard arena={arena} team={arena.ownTeam} />
      ) : (
        <NoTeamCard arena={arena} />
      )}
    </Fragment>
  ));
}
