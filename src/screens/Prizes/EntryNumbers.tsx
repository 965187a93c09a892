import { View } from 'react-native';

import { Typography } from '../../components/Text/Typography';
import type { NumberRange } from '../../store/api/generatedApi';
import { formatEntryNumber } from '../../utils/formatDraws';

/** A longer range is shown as one chip. */
const MAX_CHIPS_PER_RANGE = 10;

interface EntryNumbersProps {
  ranges: NumberRange[];
  winningNumber?: number | null;
  className?: string;
}

function splitShortRange(range: NumberRange): NumberRange[] {
  const length = range.lastNumber - range.firstNumber + 1;
  if (length > MAX_CHIPS_PER_RANGE) {
    return [range];
  }
  return Array.from({ length }, (_, index) => ({
    firstNumber: range.firstNumber + index,
    lastNumber: range.firstNumber + index,
  }));
}

export function EntryNumbers({ ranges, winningNumber = null, className = '' }: EntryNumbersProps) {
  return (
    <View className={`flex-row flex-wrap gap-2 ${className}`}>
      {ranges.flatMap(splitShortRange).map(({ firstNumber, lastNumber }) => {
        const isWinning =
          winningNumber !== null && firstNumber <= winningNumber && winningNumber <= lastNumber;
        return (
          <View
            key={firstNumber}
            className={`rounded-lg border px-2.5 py-1.5 ${isWinning ? 'border-xp bg-xp' : 'border-ticket/40 bg-ticket/10'}`}
          >
            <Typography variant="figure" color={isWinning ? 'onXp' : 'ticket'} isTabular>
              {formatEntryNumber(firstNumber)}
              {lastNumber > firstNumber && ` to ${formatEntryNumber(lastNumber)}`}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}
