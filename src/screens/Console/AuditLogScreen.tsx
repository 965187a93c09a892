import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { PagedList } from '../../components/List/PagedList';
import { useAuditPagesInfiniteQuery } from '../../store/api/consolePages';
import { AuditEntryCard } from './AuditEntryCard';

export function AuditLogScreen() {
  const query = useAuditPagesInfiniteQuery();
  return (
    <ScreenFrame header={<ScreenHeader title="Audit log" />} query={query}>
      <PagedList
        query={query}
        renderItem={entry => <AuditEntryCard entry={entry} />}
        emptyState={
          <EmptyState
            artwork="crystal"
            title="No changes yet"
            message="Everything an operator changes is listed here, with who did it and when."
          />
        }
      />
    </ScreenFrame>
  );
}
