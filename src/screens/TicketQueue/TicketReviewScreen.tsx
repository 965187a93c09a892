import { ThreadLayout } from '../../components/Chat/ThreadLayout';
import { TicketOverview } from '../../components/Chat/TicketOverview';
import {
  useAnswerTicketMutation,
  useCloseTicketMutation,
  useGetTicketReviewQuery,
  useReopenTicketMutation,
} from '../../store/api/generatedApi';
import { useTicketReviewMessagePagesInfiniteQuery } from '../../store/api/supportPages';
import type { OperatorScreenProps } from '../../types/operatorStack';
import { TicketOwnerRow } from './TicketOwnerRow';

export function TicketReviewScreen({ navigation, route }: OperatorScreenProps<'TicketReview'>) {
  const { ticketId } = route.params;
  const ticketQuery = useGetTicketReviewQuery({ id: ticketId });
  const messagesQuery = useTicketReviewMessagePagesInfiniteQuery(ticketId);
  const mutations = {
    reply: useAnswerTicketMutation(),
    close: useCloseTicketMutation(),
    reopen: useReopenTicketMutation(),
  };
  return (
    <ThreadLayout
      viewerRole="operator"
      ticketQuery={ticketQuery}
      messagesQuery={messagesQuery}
      mutations={mutations}
      renderOverview={ticket => (
        <TicketOverview
          ticket={ticket}
          onOpenRedemption={redemptionId =>
            navigation.navigate('RedemptionReview', { redemptionId })
          }
        >
          <TicketOwnerRow player={ticket.player} />
        </TicketOverview>
      )}
    />
  );
}
