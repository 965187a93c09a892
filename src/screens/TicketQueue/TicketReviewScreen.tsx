import { useState } from 'react';

import { ThreadLayout } from '../../components/Chat/ThreadLayout';
import { TicketOverview } from '../../components/Chat/TicketOverview';
import { type NamedTeam, RenameTeamSheet } from '../../components/Sheet/RenameTeamSheet';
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
  const [selectedTeam, setSelectedTeam] = useState<NamedTeam | null>(null);

  function openPlayer(playerId: string): void {
    navigation.navigate('PlayerDetail', { playerId });
  }

  return (
    <>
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
            onOpenReportedUser={openPlayer}
            onOpenReportedTeam={setSelectedTeam}
          >
            <TicketOwnerRow player={ticket.player} onPress={() => openPlayer(ticket.userId)} />
          </TicketOverview>
        )}
      />
      {selectedTeam && (
        <RenameTeamSheet team={selectedTeam} onClose={() => setSelectedTeam(null)} />
      )}
    </>
  );
}
