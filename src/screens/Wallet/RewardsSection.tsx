import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { type Reward, useGetCatalogueQuery } from '../../store/api/generatedApi';
import { RedeemSheet } from './RedeemSheet';
import { RewardCatalogue } from './RewardCatalogue';
import { RewardCatalogueSkeleton } from './RewardCatalogueSkeleton';
import { useBalanceRefetch } from './useBalanceRefetch';

interface RewardsSectionProps {
  header: ReactElement;
}

export function RewardsSection({ header }: RewardsSectionProps) {
  const query = useBalanceRefetch(useGetCatalogueQuery());
  const [selectedReward, setSelectedReward] = useState<Reward | null>(null);

  return (
    <ScrollContent query={query}>
      {header}
      <QueryContent query={query} skeleton={<RewardCatalogueSkeleton />}>
        {catalogue =>
          catalogue.items.length > 0 ? (
            <RewardCatalogue catalogue={catalogue} onSelect={setSelectedReward} />
          ) : (
            <EmptyState
              artwork="gift"
              title="No rewards right now"
              message="Your XP stays in your balance until there's something to spend it on."
              action={{ label: 'Check again', onPress: query.refetch }}
            />
          )
        }
      </QueryContent>
      {selectedReward && (
        <RedeemSheet
          reward={selectedReward}
          latestReward={query.data?.items.find(item => item.id === selectedReward.id)}
          onAcceptPrice={setSelectedReward}
          onClose={() => setSelectedReward(null)}
        />
      )}
    </ScrollContent>
  );
}
