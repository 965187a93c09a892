import type { ReactElement } from 'react';

import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { PagedList } from '../../components/List/PagedList';
import { RedemptionRow } from '../../components/List/RedemptionRow';
import { Typography } from '../../components/Text/Typography';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useRedemptionPagesInfiniteQuery } from '../../store/api/redemptionPages';
import { useBalanceRefetch } from './useBalanceRefetch';

interface RequestsSectionProps {
  header: ReactElement;
}

export function RequestsSection({ header }: RequestsSectionProps) {
  const navigation = usePlayerNavigation();
  const query = useBalanceRefetch(useRedemptionPagesInfiniteQuery());

  function openRewards(): void {
    navigation.navigate('Tabs', { screen: 'Wallet', params: { section: 'rewards' } });
  }

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={redemption => (
        <Card
          className="px-3.5 py-1.5"
          onPress={() => navigation.navigate('Redemption', { redemptionId: redemption.id })}
        >
          <RedemptionRow redemption={redemption} />
          {redemption.reason !== null && (
            <Typography color="danger" numberOfLines={3} className="pb-2">
              {redemption.reason}
            </Typography>
          )}
        </Card>
      )}
      emptyState={
        <EmptyState
          artwork="gift"
          title="No requests yet"
          message="Redeem a reward and follow it here, from review to delivery."
          action={{ label: 'See rewards', onPress: openRewards }}
        />
      }
    />
  );
}
