import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

import { Amount } from '../../components/Text/Amount';
import { Typography } from '../../components/Text/Typography';
import { useServerClock } from '../../hooks/useServerClock';
import type { GameSessionTerms } from '../../store/api/generatedApi';
import { palette, type PaletteColor } from '../../theme/tokens';
import { getRemainingXp } from '../../utils/dailyCap';
import { formatXp } from '../../utils/formatNumbers';
import { formatCountdown } from '../../utils/formatTimes';
import { estimateXp } from './estimateXp';
import { PlayerBar } from './PlayerBar';
import type { PlayTimer } from './playTimer';

function getEarningStatus(
  terms: GameSessionTerms,
  playedSeconds: number,
): { text: string; color: PaletteColor } {
  const remainingXp = getRemainingXp(terms) - estimateXp(terms, playedSeconds);
  if (remainingXp === 0) {
    return { text: 'Daily cap reached', color: 'success' };
  }
  if (playedSeconds >= terms.maxCountedSeconds) {
    return { text: 'Reopen to earn more', color: 'xp' };
  }
  if (playedSeconds < terms.minPaidSeconds) {
    return { text: `XP starts at ${formatCountdown(terms.minPaidSeconds)}`, color: 'contentMuted' };
  }
  return { text: `${formatXp(remainingXp)} left today`, color: 'contentMuted' };
}

interface LivePlayerBarProps {
  terms: GameSessionTerms;
  timer: PlayTimer;
  onClose(): void;
}

/** The bar with the time and XP so far. A tick re-renders it alone, not the web view. */
export function LivePlayerBar({ terms, timer, onClose }: LivePlayerBarProps) {
  const playedSeconds = useServerClock(timer.getPlayedSeconds);
  const status = getEarningStatus(terms, playedSeconds);
  return (
    <PlayerBar
      title={terms.gameTitle}
      onClose={onClose}
      subtitle={
        <Typography variant="caption" color={status.color} isTabular>
          {status.text}
        </Typography>
      }
      trailing={
        <View className="items-end">
          <Amount value={estimateXp(terms, playedSeconds)} variant="heading" isSigned />
          <View className="flex-row items-center gap-1">
            <Timer size={13} color={palette.contentMuted} />
            <Typography role="timer" variant="captionStrong" isTabular>
              {formatCountdown(playedSeconds)}
            </Typography>
          </View>
        </View>
      }
    />
  );
}
