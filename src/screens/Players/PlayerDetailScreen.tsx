import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { IconButton } from '../../components/Button/IconButton';
import { Card } from '../../components/Card/Card';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import { useGetPlayerQuery } from '../../store/api/generatedApi';
import type { OperatorScreenProps } from '../../types/operatorStack';
import { ActionButtons } from './Actions/ActionButtons';
import { PlayerActionSheet, type PlayerAction } from './Actions/PlayerActionSheet';
import { PlayerCard } from './PlayerCard';
import { PlayerFacts } from './PlayerFacts';
import { PlayerRow } from './PlayerRow';
import { RecordLinks } from './Records/RecordLinks';
import { StatusNotice } from './StatusNotice';

export function PlayerDetailScreen({ route }: OperatorScreenProps<'PlayerDetail'>) {
  const query = useGetPlayerQuery({ id: route.params.playerId });
  const [action, setAction] = useState<PlayerAction | null>(null);
  const status = query.currentData?.status;
  const editablePlayer =
    status === 'active' || status === 'suspended' ? query.currentData : undefined;

  return (
    <ScrollScreen
      query={query}
      header={
        <ScreenHeader
          title="Player"
          trailing={
            editablePlayer && (
              <IconButton icon={Pencil} label="Rename" onPress={() => setAction('rename')} />
            )
          }
        />
      }
      footer={editablePlayer && <ActionButtons player={editablePlayer} onSelect={setAction} />}
    >
      <QueryContent query={query} skeleton={<SkeletonList heights={[150, 150, 300]} />}>
        {player => (
          <>
            <PlayerCard player={player} />
            <StatusNotice player={player} />
            <PlayerFacts player={player} />
            <RecordLinks player={player} />
            {player.referrer && (
              <>
                <SectionHeader title="Invited by" />
                <Card className="px-3.5 py-1.5">
                  <PlayerRow player={player.referrer} />
                </Card>
              </>
            )}
            {action && (
              <PlayerActionSheet action={action} player={player} onClose={() => setAction(null)} />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
