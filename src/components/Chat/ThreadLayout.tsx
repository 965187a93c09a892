import { type ReactElement, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { Role, ThreadMessage, TicketDetail, TicketOwner } from '../../store/api/generatedApi';
import { combineQueries, type PagedQueryState, type QueryState } from '../../store/api/queryState';
import { QueryContent } from '../Feedback/QueryContent';
import { RefreshFailure } from '../Feedback/RefreshFailure';
import { ScreenFrame } from '../Layout/ScreenFrame';
import { ScreenHeader } from '../Layout/ScreenHeader';
import { ScrollScreen } from '../Layout/ScrollScreen';
import { DiscardGuard } from '../Sheet/DiscardGuard';
import { ClosePrompt } from './ClosePrompt';
import { MessageList } from './MessageList';
import { ReopenPrompt } from './ReopenPrompt';
import { ReplyBox } from './ReplyBox';
import { ThreadHeader } from './ThreadHeader';
import type { ReplyMutation, StateMutation } from './threadMutations';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadLayoutProps<Ticket> {
  viewerRole: Role;
  ticketQuery: QueryState<Ticket>;
  messagesQuery: PagedQueryState<ThreadMessage>;
  mutations: { reply: ReplyMutation; close: StateMutation; reopen: StateMutation };
  renderOverview(ticket: Ticket): ReactElement;
}

/** A ticket's whole screen, for the player and the operator alike. */
export function ThreadLayout<Ticket extends TicketDetail & { player?: TicketOwner }>({
  viewerRole,
  ticketQuery,
  messagesQuery,
  mutations,
  renderOverview,
}: ThreadLayoutProps<Ticket>) {
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  // Kept here, so that it survives when the other side closes the ticket.
  const [draft, setDraft] = useState('');
  useRefetchOnReturn(ticketQuery);
  const query = combineQueries(ticketQuery, messagesQuery);
  const ticket = query.currentData;

  if (ticket === undefined) {
    return (
      <ScrollScreen header={<ScreenHeader title="Ticket" />}>
        <QueryContent query={query} skeleton={<ThreadSkeleton />}>
          {() => null}
        </QueryContent>
      </ScrollScreen>
    );
  }

  function finishReply(sentDraft: string): void {
    // Text that was typed while the request was in flight stays in the box.
    setDraft(currentDraft => currentDraft.replace(sentDraft, ''));
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const isClosed = ticket.state === 'closed';
  const hasDraft = draft.trim() !== '';
  const overview = renderOverview(ticket);
  return (
    <ScreenFrame
      query={query}
      header={<ThreadHeader state={ticket.state} overview={overview} />}
      footer={
        <>
          <RefreshFailure query={query} />
          {isClosed ? (
            <ReopenPrompt ticketId={ticket.id} mutation={mutations.reopen} hasDraft={hasDraft} />
          ) : (
            <ReplyBox
              ticketId={ticket.id}
              mutation={mutations.reply}
              draft={draft}
              onChangeDraft={setDraft}
              onSent={finishReply}
            />
          )}
        </>
      }
    >
      <MessageList
        ref={listRef}
        query={messagesQuery}
        viewerRole={viewerRole}
        player={ticket.player}
        header={overview}
        footer={
          isClosed ? null : (
            <ClosePrompt ticket={ticket} viewerRole={viewerRole} mutation={mutations.close} />
          )
        }
      />
      <DiscardGuard hasUnsavedInput={hasDraft} />
    </ScreenFrame>
  );
}
