import { secondsInDay } from 'date-fns/constants';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { Decoration } from '../../components/Layout/Decoration';
import { MessageIcon } from '../../components/Notification/MessageIcon';
import { Typography } from '../../components/Text/Typography';
import { useServerClock } from '../../hooks/useServerClock';
import { useStoreDispatch } from '../../hooks/useStore';
import type { InboxItem } from '../../store/api/generatedApi';
import { openMessage } from '../../store/notifications/messages';
import { formatAge, formatDateTime, getElapsedSeconds } from '../../utils/formatTimes';

function formatArrivalTime(createdAt: string, nowMs: number): string {
  const ageSeconds = getElapsedSeconds(createdAt, nowMs);
  return ageSeconds < secondsInDay ? formatAge(ageSeconds) : formatDateTime(createdAt);
}

interface InboxRowProps {
  item: InboxItem;
}

export function InboxRow({ item }: InboxRowProps) {
  const dispatch = useStoreDispatch();
  const arrivalTime = useServerClock(nowMs => formatArrivalTime(item.createdAt, nowMs));
  return (
    <Card
      tone={item.isRead ? 'inset' : 'plain'}
      className="flex-row gap-3 p-3.5"
      onPress={() => dispatch(openMessage(item))}
    >
      <Decoration>
        <MessageIcon message={item} />
      </Decoration>
      <View className="flex-1 gap-0.5">
        <Typography variant={item.isRead ? 'small' : 'smallStrong'}>{item.title}</Typography>
        <Typography color="contentMuted">{item.body}</Typography>
        <Typography variant="caption" color={item.isRead ? 'contentFaint' : 'xp'} className="mt-1">
          {arrivalTime}
        </Typography>
      </View>
      {!item.isRead && (
        <View aria-label="Unread" className="mt-1.5 h-2.5 w-2.5 rounded-full bg-xp" />
      )}
    </Card>
  );
}
