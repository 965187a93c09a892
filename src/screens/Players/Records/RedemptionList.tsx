import { Card } from '../../../components/Card/Card';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { PagedList } from '../../../components/List/PagedList';
import { RedemptionRow } from '../../../components/List/RedemptionRow';
import { useOperatorNavigation } from '../../../hooks/useNavigators';
import { usePlayerRedemptionPagesInfiniteQuery } from '../../../store/api/consolePages';
import type { RecordListProps } from './RecordListProps';

export function RedemptionList({ playerId }: RecordListProps) {
  const navigation = useOperatorNavigation();
  const query = usePlayerRedemptionPagesInfiniteQuery(playerId);
  return (
    <PagedList
      query={query}
      renderItem={redemption => (
        <Card
          className="px-3.5 py-1"
          onPress={() => navigation.navigate('RedemptionReview', { redemptionId: redemption.id })}
        >
          <RedemptionRow redemption={redemption} />
        </Card>
      )}
      emptyState={
        <EmptyState
          artwork="gift"
          title="No redemptions"
          message="This player hasn't asked for a reward yet."
        />
      }
    />
  );
}
