import { Card } from '../../../components/Card/Card';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { ListRow } from '../../../components/List/ListRow';
import { PagedList } from '../../../components/List/PagedList';
import { Avatar } from '../../../components/Media/Avatar';
import { Amount } from '../../../components/Text/Amount';
import { useOperatorNavigation } from '../../../hooks/useNavigators';
import { usePlayerReferralPagesInfiniteQuery } from '../../../store/api/consolePages';
import { formatDate } from '../../../utils/formatTimes';
import type { RecordListProps } from './RecordListProps';

export function ReferralList({ playerId }: RecordListProps) {
  const navigation = useOperatorNavigation();
  const query = usePlayerReferralPagesInfiniteQuery(playerId);
  return (
    <PagedList
      query={query}
      renderItem={friend => (
        <Card
          className="px-3.5 py-1"
          onPress={() => navigation.navigate('PlayerDetail', { playerId: friend.id })}
        >
          <ListRow
            title={friend.displayName}
            subtitle={`Joined ${formatDate(friend.createdAt)}`}
            leading={<Avatar avatarKey={friend.avatarKey} />}
            trailing={<Amount value={friend.referrerXp} isSigned />}
          />
        </Card>
      )}
      emptyState={
        <EmptyState
          artwork="parachute"
          title="No referrals"
          message="No one has signed up with this player's code."
        />
      }
    />
  );
}
