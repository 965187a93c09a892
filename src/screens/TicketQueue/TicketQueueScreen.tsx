import { useState } from 'react';

import { EmptyState } from '../../components/Feedback/EmptyState';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { PagedList } from '../../components/List/PagedList';
import { TicketRow } from '../../components/Support/TicketRow';
import { type TicketState, useGetTicketQueueSummaryQuery } from '../../store/api/generatedApi';
import { useTicketQueuePagesInfiniteQuery } from '../../store/api/supportPages';
import type { OperatorScreenProps } from '../../types/operatorStack';
import { TicketQueueStats } from './TicketQueueStats';

const STATE_OPTIONS: { value: TicketState; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'answered', label: 'Answered' },
  { value: 'closed', label: 'Closed' },
];

const EMPTY_TEXTS: Record<TicketState, { title: string; message: string }> = {
  open: { title: 'No one is waiting', message: 'New tickets appear here as players send them.' },
  answered: {
    title: 'No answered tickets',
    message: 'A ticket that you answer stays here until the player replies or it is closed.',
  },
  closed: { title: 'No closed tickets', message: 'Close a ticket once it is sorted out.' },
};

export function TicketQueueScreen({ navigation }: OperatorScreenProps<'TicketQueue'>) {
  const [state, setState] = useState<TicketState>('open');
  const ticketsQuery = useTicketQueuePagesInfiniteQuery(state);
  const summaryQuery = useGetTicketQueueSummaryQuery();

  function refetchQueue(): Promise<unknown> {
    return Promise.all([ticketsQuery.refetch(), summaryQuery.refetch()]);
  }

  return (
    <ScreenFrame query={ticketsQuery} header={<ScreenHeader title="Tickets" />}>
      <PagedList
        query={{ ...ticketsQuery, refetch: refetchQueue }}
        header={
          <>
            <TicketQueueStats summary={summaryQuery.currentData} />
            <SegmentedControl options={STATE_OPTIONS} value={state} onChange={setState} />
          </>
        }
        skeletonRowHeight={136}
        renderItem={ticket => (
          <TicketRow
            ticket={ticket}
            viewerRole="operator"
            player={ticket.player}
            onPress={() => navigation.navigate('TicketReview', { ticketId: ticket.id })}
          />
        )}
        emptyState={<EmptyState artwork="speechBubbles" {...EMPTY_TEXTS[state]} />}
      />
    </ScreenFrame>
  );
}
