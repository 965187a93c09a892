import { Pressable, View } from 'react-native';

import type { ArtworkName } from '../../assets/images';
import { Card } from '../../components/Card/Card';
import { Badge } from '../../components/Feedback/Badge';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWaitDuration } from '../../hooks/useWaitDuration';
import { NO_VALUE } from '../../utils/formatNumbers';

interface QueueTileProps {
  label: string;
  artwork: ArtworkName;
  formattedCount: string | undefined;
  /** When the oldest item arrived; null for an empty queue. */
  waitingSince: string | null | undefined;
  onPress(): void;
}

export function QueueTile({
  label,
  artwork,
  formattedCount,
  waitingSince,
  onPress,
}: QueueTileProps) {
  const isLargeText = useIsLargeText();
  const longestWait = useWaitDuration(waitingSince);
  const status = waitingSince ? `Oldest ${longestWait}` : 'All clear';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={formattedCount && `${formattedCount} waiting. ${status}`}
      onPress={() => onPress()}
      className={`active:opacity-70 ${isLargeText ? 'w-full' : 'flex-1'}`}
    >
      <Card className="min-h-[130px] grow gap-1.5 p-3.5">
        <View className="flex-row flex-wrap items-center justify-between">
          <Typography variant="title" isTabular>
            {formattedCount ?? NO_VALUE}
          </Typography>
          <Artwork name={artwork} size={42} />
        </View>
        <Typography variant="smallStrong">{label}</Typography>
        {formattedCount !== undefined && (
          <Badge tone={waitingSince ? 'reward' : 'success'}>{status}</Badge>
        )}
      </Card>
    </Pressable>
  );
}
