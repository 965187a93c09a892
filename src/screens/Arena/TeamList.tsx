import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/Feedback/EmptyState';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { PagedList } from '../../components/List/PagedList';
import type { CurrentArena, ListTeamsApiArg, TeamListItem } from '../../store/api/generatedApi';
import { useTeamPagesInfiniteQuery } from '../../store/api/teamPages';
import { JoinTeamSheet } from './JoinTeamSheet';
import { TeamCard } from './TeamCard';

type Availability = NonNullable<ListTeamsApiArg['availability']>;

const AVAILABILITY_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'full', label: 'Full' },
] as const;

const EMPTY_TEXTS = {
  open: {
    title: 'No open teams',
    message: 'Anyone without a team can create one for others to join.',
  },
  full: { title: 'No full teams yet', message: 'Teams that still have room are under Open.' },
};

interface TeamListProps {
  arena: CurrentArena;
}

export function TeamList({ arena }: TeamListProps) {
  const [availability, setAvailability] = useState<Availability>('open');
  const [teamToJoin, setTeamToJoin] = useState<TeamListItem | null>(null);
  const teamsQuery = useTeamPagesInfiniteQuery({ arenaId: arena.id, availability });

  return (
    <>
      <View className="px-gutter pb-0.5">
        <SegmentedControl
          options={AVAILABILITY_OPTIONS}
          value={availability}
          onChange={setAvailability}
        />
      </View>
      <PagedList
        key={availability}
        query={teamsQuery}
        skeletonRowHeight={122}
        renderItem={team => (
          <TeamCard arena={arena} team={team} onJoin={() => setTeamToJoin(team)} />
        )}
        emptyState={<EmptyState artwork="trophy" {...EMPTY_TEXTS[availability]} />}
      />
      {teamToJoin && arena.ownTeam === null && (
        <JoinTeamSheet
          team={teamToJoin}
          teamSize={arena.teamSize}
          onClose={() => setTeamToJoin(null)}
        />
      )}
    </>
  );
}
