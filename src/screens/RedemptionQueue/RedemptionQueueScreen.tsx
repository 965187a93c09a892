import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/Button/IconButton';
import { SearchField } from '../../components/Input/SearchField';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { PagedList } from '../../components/List/PagedList';
import { useSearchText } from '../../hooks/useSearchText';
import { useGetRedemptionTotalsQuery } from '../../store/api/generatedApi';
import { useRedemptionQueuePagesInfiniteQuery } from '../../store/api/redemptionPages';
import type { OperatorScreenProps } from '../../types/operatorStack';
import { QueueCard } from './QueueCard';
import { QueueEmptyState, type QueueStage } from './QueueEmptyState';
import { RedemptionQueueStats } from './RedemptionQueueStats';
import { useActionSheet } from './useActionSheet';

const STAGE_OPTIONS = [
  { value: 'pending', label: 'Pending' },
  { value: 'approved', label: 'Approved' },
  { value: 'closed', label: 'Done' },
] as const;

const SEARCH_MIN_LENGTH = 3;

export function RedemptionQueueScreen({ navigation }: OperatorScreenProps<'RedemptionQueue'>) {
  const [stage, setStage] = useState<QueueStage>('pending');
  const [isSearching, setIsSearching] = useState(false);
  const { searchText, debouncedText, setSearchText } = useSearchText();
  const search = [...debouncedText].length >= SEARCH_MIN_LENGTH ? debouncedText : undefined;
  const queueQuery = useRedemptionQueuePagesInfiniteQuery({ stage, search });
  const totalsQuery = useGetRedemptionTotalsQuery();
  const { openSheet, sheet } = useActionSheet();

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    setSearchText('');
  }

  function refetchScreen(): unknown {
    totalsQuery.refetch();
    return queueQuery.refetch();
  }

  return (
    <ScreenFrame
      query={queueQuery}
      header={
        <ScreenHeader
          title="Redemptions"
          trailing={
            <IconButton
              icon={isSearching ? X : Search}
              label={isSearching ? 'Close search' : 'Search'}
              onPress={toggleSearch}
            />
          }
        />
      }
    >
      {isSearching && (
        <SearchField
          label="Player or destination"
          placeholder={`First ${SEARCH_MIN_LENGTH} or more characters`}
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <PagedList
        query={{ ...queueQuery, refetch: refetchScreen }}
        skeletonRowHeight={156}
        header={
          <View className="gap-3.5">
            {!isSearching && <RedemptionQueueStats totals={totalsQuery.data} />}
            <SegmentedControl options={STAGE_OPTIONS} value={stage} onChange={setStage} />
          </View>
        }
        renderItem={redemption => (
          <QueueCard
            redemption={redemption}
            onPress={() => navigation.navigate('RedemptionReview', { redemptionId: redemption.id })}
            onOpenSheet={openSheet}
          />
        )}
        emptyState={<QueueEmptyState stage={stage} search={search} />}
      />
      {sheet}
    </ScreenFrame>
  );
}
