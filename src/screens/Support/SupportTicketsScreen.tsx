import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { PagedList } from '../../components/List/PagedList';
import { TicketRow } from '../../components/Support/TicketRow';
import { useTicketPagesInfiniteQuery } from '../../store/api/supportPages';
import type { PlayerScreenProps } from '../../types/playerStack';
import { SupportBanner } from './SupportBanner';

export function SupportTicketsScreen({ navigation }: PlayerScreenProps<'SupportTickets'>) {
  const query = useTicketPagesInfiniteQuery();
  const hasTickets = Boolean(query.currentData?.pages[0]?.items.length);
  return (
    <ScreenFrame
      query={query}
      header={<ScreenHeader title="Support" />}
      footer={
        <Button label="New ticket" icon={Plus} onPress={() => navigation.navigate('NewTicket')} />
      }
    >
      <PagedList
        query={query}
        header={hasTickets ? <SupportBanner /> : undefined}
        skeletonRowHeight={136}
        renderItem={ticket => (
          <TicketRow
            ticket={ticket}
            viewerRole="player"
            onPress={() => navigation.navigate('TicketThread', { ticketId: ticket.id })}
          />
        )}
        emptyState={
          <EmptyState
            artwork="speechBubbles"
            title="How can we help?"
            message="Missing XP, a late reward or trouble with your account? Open a ticket and we'll answer here."
          />
        }
      />
    </ScreenFrame>
  );
}
