import { Card } from '../../../components/Card/Card';
import { ListRow } from '../../../components/List/ListRow';
import { IconTile } from '../../../components/Media/IconTile';
import { useOperatorNavigation } from '../../../hooks/useNavigators';
import type { PlayerDetail } from '../../../store/api/generatedApi';
import type { PlayerRecordKind } from '../../../types/operatorStack';
import { RECORD_LISTS } from './recordLists';

const RECORD_KINDS = Object.keys(RECORD_LISTS) as PlayerRecordKind[];

interface RecordLinksProps {
  player: PlayerDetail;
}

export function RecordLinks({ player }: RecordLinksProps) {
  const navigation = useOperatorNavigation();
  const { id: playerId, displayName } = player;

  return (
    <Card className="px-4 py-1.5">
      {RECORD_KINDS.map(kind => (
        <ListRow
          key={kind}
          title={RECORD_LISTS[kind].title}
          leading={<IconTile icon={RECORD_LISTS[kind].icon} />}
          onPress={() => navigation.navigate('PlayerRecords', { playerId, displayName, kind })}
        />
      ))}
    </Card>
  );
}
