import { formatRewardTitle } from '../../../components/Card/rewardTypes';
import { RewardTile } from '../../../components/Media/RewardTile';
import { useCatalogueItemPagesInfiniteQuery } from '../../../store/api/contentPages';
import { type Reward, useUpdateCatalogueItemMutation } from '../../../store/api/generatedApi';
import { formatXp } from '../../../utils/formatNumbers';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import { ActivatableList } from './ActivatableList';
import type { ContentSummary } from './ContentRow';

function summarizeReward(reward: Reward): ContentSummary {
  return {
    leading: <RewardTile type={reward.type} />,
    title: formatRewardTitle(reward),
    subtitle: formatXp(reward.xpCost),
  };
}

export function CatalogueListScreen({ navigation }: ContentScreenProps<'CatalogueList'>) {
  const itemsQuery = useCatalogueItemPagesInfiniteQuery();
  const [updateItem] = useUpdateCatalogueItemMutation();
  return (
    <ActivatableList
      kind={CONTENT_KINDS.catalogueItem}
      query={itemsQuery}
      summarizeRecord={summarizeReward}
      deactivationMessage="Players can no longer redeem it. Requests that they have made stay in the queue."
      onOpenForm={params => navigation.navigate('CatalogueForm', params)}
      onUpdate={({ id, ...rewardInput }) => updateItem({ id, rewardInput })}
    />
  );
}
