import Pencil from 'lucide-react-native/icons/pencil';
import Swords from 'lucide-react-native/icons/swords';
import { useState } from 'react';

import { IconButton } from '../../../components/Button/IconButton';
import { Card } from '../../../components/Card/Card';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { ListRow } from '../../../components/List/ListRow';
import { PagedList } from '../../../components/List/PagedList';
import { IconTile } from '../../../components/Media/IconTile';
import { type NamedTeam, RenameTeamSheet } from '../../../components/Sheet/RenameTeamSheet';
import { usePlayerTeamPagesInfiniteQuery } from '../../../store/api/consolePages';
import { formatCount } from '../../../utils/formatNumbers';
import { formatWeekRange } from '../../../utils/formatWeeks';
import type { RecordListProps } from './RecordListProps';

export function TeamList({ playerId }: RecordListProps) {
  const query = usePlayerTeamPagesInfiniteQuery(playerId);
  const [selectedTeam, setSelectedTeam] = useState<NamedTeam | null>(null);
  return (
    <>
      <PagedList
        query={query}
        renderItem={team => (
          <Card className="px-3.5 py-1">
            <ListRow
              title={team.name}
              subtitle={`${team.arenaName} · ${formatWeekRange(team.weekStart)}\n${formatCount(team.memberCount, 'member')}`}
              leading={<IconTile icon={Swords} />}
              trailing={
                <IconButton
                  icon={Pencil}
                  label={`Rename ${team.name}`}
                  onPress={() => setSelectedTeam(team)}
                />
              }
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            artwork="trophy"
            title="No teams"
            message="This player hasn't joined a team yet."
          />
        }
      />
      {selectedTeam && (
        <RenameTeamSheet team={selectedTeam} onClose={() => setSelectedTeam(null)} />
      )}
    </>
  );
}
