import { EmptyState } from '../../../components/Feedback/EmptyState';
import { PagedList } from '../../../components/List/PagedList';
import { TicketRow } from '../../../components/Support/TicketRow';
import { useOperatorNavigation } from '../../../hooks/useNavigators';
import { usePlayerTicketPagesInfiniteQuery } from '../../../store/api/consolePages';
import type { RecordListProps } from './RecordListProps';

export function TicketList({ playerId }: RecordListProps) {
  const navigation = useOperatorNavigation();
  const query = usePlayerTicketPagesInfiniteQuery(playerId);
  return (
    <PagedList
      query={query}
      skeletonRowHeight={140}
      renderItem={ticket => (
        <TicketRow
          ticket={ticket}
          viewerRole="operator"
          onPress={() => navigation.navigate('TicketReview', { ticketId: ticket.id })}
        />
      )}
      emptyState={
        <EmptyState
          artwork="speechBubbles"
          title="No support tickets"
          message="Tickets from this player will be listed here."
        />
      }
    />
  );
}
