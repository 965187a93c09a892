import { View } from 'react-native';

import type { PlayerDraw } from '../../store/api/generatedApi';
import { formatChance } from '../../utils/formatDraws';
import { formatInteger } from '../../utils/formatNumbers';
import { Amount } from '../Text/Amount';
import { Typography } from '../Text/Typography';

export interface DrawFiguresProps {
  draw: Pick<PlayerDraw, 'ticketCost' | 'maxEntriesPerUser' | 'ownEntryCount' | 'totalEntryCount'>;
}

export function DrawFigures({ draw }: DrawFiguresProps) {
  const { ticketCost, maxEntriesPerUser, ownEntryCount, totalEntryCount } = draw;
  const hasEntered = ownEntryCount > 0;
  return (
    <View className="flex-row flex-wrap justify-between gap-1.5 rounded-input bg-canvasDeep/40 px-3 py-2.5">
      <View className="gap-0.5">
        <Typography variant="caption">Per entry</Typography>
        <Amount value={ticketCost} currency="ticket" />
      </View>
      <View className="gap-0.5">
        <Typography variant="caption">Your entries</Typography>
        <Typography variant="figure" isTabular>
          {formatInteger(ownEntryCount)} of {formatInteger(maxEntriesPerUser)}
        </Typography>
      </View>
      <View className="gap-0.5">
        <Typography variant="caption">{hasEntered ? 'Your chance' : 'All entries'}</Typography>
        <Typography variant="figure" isTabular>
          {hasEntered
            ? formatChance(ownEntryCount, totalEntryCount)
            : formatInteger(totalEntryCount)}
        </Typography>
      </View>
    </View>
  );
}
