import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ChipGroup } from '../../components/Input/ChipGroup';
import { LedgerRow } from '../../components/List/LedgerRow';
import { PagedList } from '../../components/List/PagedList';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import type { ListLedgerEntriesApiArg } from '../../store/api/generatedApi';
import { useLedgerPagesInfiniteQuery } from '../../store/api/ledgerPages';
import { DayHeading } from './DayHeading';
import { useBalanceRefetch } from './useBalanceRefetch';

const NO_FILTER: ListLedgerEntriesApiArg = {};

const FILTER_OPTIONS: { label: string; value: ListLedgerEntriesApiArg }[] = [
  { label: 'All', value: NO_FILTER },
  { label: 'XP in', value: { currency: 'xp', direction: 'credit' } },
  { label: 'XP out', value: { currency: 'xp', direction: 'debit' } },
  { label: 'Tickets', value: { currency: 'ticket' } },
];

interface ActivitySectionProps {
  header: ReactElement;
}

export function ActivitySection({ header }: ActivitySectionProps) {
  const navigation = usePlayerNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useBalanceRefetch(useLedgerPagesInfiniteQuery(filter));

  return (
    <PagedList
      query={query}
      skeletonRowHeight={62}
      header={
        <View className="gap-3.5">
          {header}
          <ChipGroup options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        </View>
      }
      renderItem={(entry, previousEntry) => (
        <View className="gap-2">
          {!(previousEntry && isSameDay(previousEntry.createdAt, entry.createdAt)) && (
            <DayHeading timestamp={entry.createdAt} />
          )}
          <Card
            className="px-3 py-0.5"
            onPress={() => navigation.navigate('LedgerEntry', { entryId: entry.id })}
          >
            <LedgerRow entry={entry} isDateHidden />
          </Card>
        </View>
      )}
      emptyState={
        <EmptyState
          artwork={filter.currency ?? 'xp'}
          title="Nothing here yet"
          message="Everything you earn or spend is listed here, each with its own receipt."
          action={
            filter === NO_FILTER
              ? { label: 'Start mining', onPress: () => navigation.navigate('Mining') }
              : { label: 'Show all activity', onPress: () => setFilter(NO_FILTER) }
          }
        />
      }
    />
  );
}
