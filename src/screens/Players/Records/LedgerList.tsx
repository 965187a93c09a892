import { Card } from '../../../components/Card/Card';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { LedgerRow } from '../../../components/List/LedgerRow';
import { PagedList } from '../../../components/List/PagedList';
import { Typography } from '../../../components/Text/Typography';
import { usePlayerLedgerPagesInfiniteQuery } from '../../../store/api/consolePages';
import type { RecordListProps } from './RecordListProps';

export function LedgerList({ playerId }: RecordListProps) {
  const query = usePlayerLedgerPagesInfiniteQuery(playerId);
  return (
    <PagedList
      query={query}
      renderItem={entry => (
        <Card className="px-3.5 py-1">
          <LedgerRow entry={entry} />
          {entry.adjustmentReason && (
            <Typography color="contentMuted" className="pb-2.5">
              {entry.adjustmentReason}
            </Typography>
          )}
        </Card>
      )}
      emptyState={
        <EmptyState
          artwork="xp"
          title="No activity"
          message="Everything this player earns or spends will be listed here."
        />
      }
    />
  );
}
