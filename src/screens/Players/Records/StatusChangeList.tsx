import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Card } from '../../../components/Card/Card';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { ListRow } from '../../../components/List/ListRow';
import { PagedList } from '../../../components/List/PagedList';
import { IconTile } from '../../../components/Media/IconTile';
import { Typography } from '../../../components/Text/Typography';
import { usePlayerStatusChangePagesInfiniteQuery } from '../../../store/api/consolePages';
import { formatDateTime } from '../../../utils/formatTimes';
import type { RecordListProps } from './RecordListProps';

const SUSPENSION = { verb: 'Suspended', icon: ShieldAlert, color: 'danger' } as const;
const RESTORATION = { verb: 'Restored', icon: ShieldCheck, color: 'success' } as const;

export function StatusChangeList({ playerId }: RecordListProps) {
  const query = usePlayerStatusChangePagesInfiniteQuery(playerId);
  return (
    <PagedList
      query={query}
      skeletonRowHeight={100}
      renderItem={change => {
        const { verb, icon, color } = change.status === 'suspended' ? SUSPENSION : RESTORATION;
        return (
          <Card className="px-3.5 pb-3.5 pt-1">
            <ListRow
              title={`${verb} by ${change.operatorName}`}
              subtitle={formatDateTime(change.createdAt)}
              leading={<IconTile icon={icon} color={color} />}
            />
            <Typography color="contentMuted">{change.reason}</Typography>
          </Card>
        );
      }}
      emptyState={
        <EmptyState
          artwork="crystal"
          title="No suspensions"
          message="Each suspension and its end are listed here, with the reason."
        />
      }
    />
  );
}
