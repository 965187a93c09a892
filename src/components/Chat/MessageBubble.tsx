import { memo } from 'react';
import { View } from 'react-native';

import type { ThreadMessage, TicketOwner } from '../../store/api/generatedApi';
import { formatClockTime } from '../../utils/formatTimes';
import { Decoration } from '../Layout/Decoration';
import { Artwork } from '../Media/Artwork';
import { Avatar } from '../Media/Avatar';
import { Typography } from '../Text/Typography';

const AVATAR_SIZE = 30;

interface MessageBubbleProps {
  message: ThreadMessage;
  isOwn: boolean;
  /** The other side of the thread. Without it, the other side is support. */
  player?: TicketOwner;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  isOwn,
  player,
}: MessageBubbleProps) {
  const time = formatClockTime(message.createdAt);

  if (isOwn) {
    return (
      <View className="max-w-[85%] gap-0.5 self-end rounded-card rounded-br-md bg-brand px-3.5 py-2.5">
        <Typography variant="body" selectable>
          {message.body}
        </Typography>
        <Typography variant="caption" className="text-right opacity-80">
          Sent {time}
        </Typography>
      </View>
    );
  }
  return (
    <View className="max-w-[92%] flex-row items-end gap-2">
      <Decoration>
        {player ? (
          <Avatar avatarKey={player.avatarKey} size={AVATAR_SIZE} />
        ) : (
          <Artwork name="logo" size={AVATAR_SIZE} />
        )}
      </Decoration>
      <View className="shrink gap-0.5 rounded-card rounded-bl-md bg-surfaceRaised px-3.5 py-2.5">
        <Typography variant="body" selectable>
          {message.body}
        </Typography>
        <Typography variant="caption" color="contentMuted">
          {player?.displayName ?? 'Playlode support'} · {time}
        </Typography>
      </View>
    </View>
  );
});
