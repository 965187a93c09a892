import { ThreadLayout } from '../../components/Chat/ThreadLayout';
import { TicketOverview } from '../../components/Chat/TicketOverview';
import {
  useCloseOwnTicketMutation,
  useGetTicketQuery,
  useReopenOwnTicketMutation,
  useReplyToTicketMutation,
} from '../../store/api/generatedApi';
import { useTicketMessagePagesInfiniteQuery } from '../../store/api/supportPages';
import type { PlayerScreenProps } from '../../types/playerStack';

export function TicketThreadScreen({ navigation, route }: PlayerScreenProps<'TicketThread'>) {
  const { ticketId } = route.params;
  const ticketQuery = useGetTicketQuery({ id: ticketId });
  const messagesQuery = useTicketMessagePagesInfiniteQuery(ticketId);
  const mutations = {
    reply: useReplyToTicketMutation(),
    close: useCloseOwnTicketMutation(),
    reopen: useReopenOwnTicketMutation(),
  };
  return (
    <ThreadLayout
      viewerRole="player"
      ticketQuery={ticketQuery}
      messagesQuery={messagesQuery}
      mutations={mutations}
      renderOverview={ticket => (
        <TicketOverview
          ticket={ticket}
          onOpenEntry={entryId => navigation.navigate('LedgerEntry', { entryId })}
          onOpenRedemption={redemptionId => navigation.navigate('Redemption', { redemptionId })}
        />
      )}
    />
  );
}
