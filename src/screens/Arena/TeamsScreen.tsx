import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { useListArenasQuery } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { CreateTeamButton } from './CreateTeamButton';
import { TeamList } from './TeamList';

export function TeamsScreen({ navigation, route }: PlayerScreenProps<'Teams'>) {
  const arenasQuery = useListArenasQuery();
  const arena = arenasQuery.currentData?.items.find(({ id }) => id === route.params.arenaId);

  if (arena === undefined) {
    return (
      <ScrollScreen header={<ScreenHeader title="Teams" />} query={arenasQuery}>
        <QueryContent query={arenasQuery} skeleton={<SkeletonList heights={[122, 122, 122]} />}>
          {() => (
            <EmptyState
              artwork="trophy"
              title="This arena has ended"
              message="Teams start fresh every week."
              action={{ label: 'See this week', onPress: navigation.goBack }}
            />
          )}
        </QueryContent>
      </ScrollScreen>
    );
  }
  return (
    <ScreenFrame
      header={<ScreenHeader title={`${arena.name} teams`} />}
      footer={arena.ownTeam === null && <CreateTeamButton arenaId={arena.id} />}
      query={arenasQuery}
    >
      <TeamList arena={arena} />
    </ScreenFrame>
  );
}
