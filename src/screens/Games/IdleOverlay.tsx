import Pause from 'lucide-react-native/icons/pause';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { LinkButton } from '../../components/Button/LinkButton';
import { Glow } from '../../components/Media/Glow';
import { Typography } from '../../components/Text/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerClock } from '../../hooks/useServerClock';
import { palette } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatTimes';
import type { PlayTimer } from './playTimer';

const TITLE = 'Still playing?';

interface IdleOverlayProps {
  timer: PlayTimer;
  onFinish(): void;
}

/** Covers the game while the timer is paused for lack of input. */
export function IdleOverlay({ timer, onFinish }: IdleOverlayProps) {
  const isIdle = useServerClock(timer.isIdle);
  useAnnouncement(isIdle ? TITLE : undefined);
  if (!isIdle) {
    return null;
  }
  return (
    <View aria-modal className="absolute inset-0 bg-canvasDeep/95">
      <ScrollView contentContainerClassName="grow justify-center gap-2 p-8">
        <View className="mb-3 self-center">
          <Glow className="-inset-16" />
          <View className="rounded-full border border-outlineStrong bg-surfaceRaised p-6">
            <Pause size={36} color={palette.xp} fill={palette.xp} />
          </View>
        </View>
        <Typography role="alert" variant="title" className="text-center">
          {TITLE}
        </Typography>
        <Typography color="contentMuted" className="mb-4 text-center">
          We paused the timer while you were away. Your {formatDuration(timer.getPlayedSeconds())}{' '}
          of play is saved.
        </Typography>
        <Button label="I'm still here" onPress={timer.resume} />
        <LinkButton label="Finish game" onPress={onFinish} />
      </ScrollView>
    </View>
  );
}
