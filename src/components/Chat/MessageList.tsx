import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement, Ref } from 'react';
import { FlatList, View } from 'react-native';

import { usePagedItems } from '../../hooks/usePagedItems';
import type { Role, ThreadMessage, TicketOwner } from '../../store/api/generatedApi';
import type { PagedQueryState } from '../../store/api/queryState';
import { formatDate } from '../../utils/formatTimes';
import { LinkButton } from '../Button/LinkButton';
import { Spinner } from '../Feedback/Spinner';
import { Typography } from '../Text/Typography';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  query: PagedQueryState<ThreadMessage>;
  viewerRole: Role;
  player?: TicketOwner;
  /** Shown above the oldest message. */
  header: ReactElement;
  /** Shown below the newest message. */
  footer: ReactElement | null;
  ref: Ref<FlatList<ThreadMessage>>;
}

/** Inverted, so that it opens at the newest message and loads older pages toward the top. */
export function MessageList({ query, viewerRole, player, header, footer, ref }: MessageListProps) {
  const { items: messages, loadNextPage: loadOlderMessages } = usePagedItems(query);

  function renderMessage(message: ThreadMessage, olderMessage: ThreadMessage | undefined) {
    const startsDay = !olderMessage || !isSameDay(message.createdAt, olderMessage.createdAt);
    return (
      <View className="pt-2">
        {startsDay && (
          <Typography variant="captionStrong" color="contentMuted" className="py-2.5 text-center">
            {formatDate(message.createdAt)}
          </Typography>
        )}
        <MessageBubble
          message={message}
          isOwn={message.authorRole === viewerRole}
          player={player}
        />
      </View>
    );
  }

  const olderMessagesControl = (
    <View className="min-h-11 justify-center">
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <LinkButton label="Show earlier messages" onPress={loadOlderMessages} />
      )}
    </View>
  );

  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={({ item, index }) => renderMessage(item, messages[index + 1])}
      contentContainerClassName="grow justify-end px-gutter"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      windowSize={7}
      // Android's default, true, prevents selecting a message's text.
      removeClippedSubviews={false}
      onEndReached={query.error ? undefined : loadOlderMessages}
      ListHeaderComponent={footer}
      ListFooterComponent={query.hasNextPage ? olderMessagesControl : header}
    />
  );
}
