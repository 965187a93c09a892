import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { LinkButton } from '../../components/Button/LinkButton';
import { StatTile } from '../../components/Card/StatTile';
import { Sheet } from '../../components/Sheet/Sheet';
import { useServerClock } from '../../hooks/useServerClock';
import type { GameSessionTerms } from '../../store/api/generatedApi';
import { getRemainingXp } from '../../utils/dailyCap';
import { formatXp } from '../../utils/formatNumbers';
import { formatDuration } from '../../utils/formatTimes';
import { estimateXp } from './estimateXp';
import type { PlayTimer } from './playTimer';

function getAdvice(terms: GameSessionTerms, playedSeconds: number): string {
  if (estimateXp(terms, playedSeconds) === getRemainingXp(terms)) {
    return "You've reached today's cap for this game.";
  }
  return playedSeconds < terms.minPaidSeconds
    ? `Play ${formatDuration(terms.minPaidSeconds - playedSeconds)} more to start earning XP.`
    : 'The timer is paused while you decide.';
}

interface LeaveGameSheetProps {
  terms: GameSessionTerms;
  timer: PlayTimer;
  onLeave(): void;
  onClose(): void;
}

export function LeaveGameSheet({ terms, timer, onLeave, onClose }: LeaveGameSheetProps) {
  const playedSeconds = useServerClock(timer.getPlayedSeconds);
  const earnedXp = estimateXp(terms, playedSeconds);
  return (
    <Sheet
      title={`Leave ${terms.gameTitle}?`}
      subtitle={getAdvice(terms, playedSeconds)}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <StatTile label="Time played" value={formatDuration(playedSeconds)} />
        <StatTile label="Earned so far" value={formatXp(earnedXp)} color="xp" />
      </View>
      {earnedXp > 0 ? (
        <Button
          label={`Leave and collect ${formatXp(earnedXp)}`}
          variant="reward"
          onPress={onLeave}
        />
      ) : (
        <Button label="Leave game" variant="outline" onPress={onLeave} />
      )}
      <LinkButton label="Keep playing" className="-mt-1.5" onPress={onClose} />
    </Sheet>
  );
}
