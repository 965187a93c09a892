import { View } from 'react-native';

import type { LedgerItem } from '../../store/api/generatedApi';
import { formatAmount, formatSignedInteger } from '../../utils/formatNumbers';
import { formatClockTime, formatDateTime } from '../../utils/formatTimes';
import { Artwork } from '../Media/Artwork';
import { IconTile } from '../Media/IconTile';
import { Typography } from '../Text/Typography';
import { LEDGER_SOURCES } from './ledgerSources';
import { ListRow } from './ListRow';

interface LedgerRowProps {
  entry: LedgerItem;
  /** For a row below a heading that names the day. */
  isDateHidden?: boolean;
  onPress?: () => void;
}

export function LedgerRow({ entry, isDateHidden = false, onPress }: LedgerRowProps) {
  const { amount, currency, createdAt } = entry;
  const { icon, color } = LEDGER_SOURCES[entry.source];
  const isCredit = amount > 0;
  return (
    <ListRow
      title={entry.description}
      subtitle={isDateHidden ? formatClockTime(createdAt) : formatDateTime(createdAt)}
      leading={<IconTile icon={icon} color={color} />}
      trailing={
        <View className="flex-row items-center gap-1.5">
          <Typography
            variant="figure"
            color={isCredit ? currency : 'content'}
            isTabular
            aria-label={`${isCredit ? 'plus' : 'minus'} ${formatAmount(Math.abs(amount), currency)}`}
          >
            {formatSignedInteger(amount)}
          </Typography>
          <Artwork name={currency} size={17} />
        </View>
      }
      onPress={onPress}
    />
  );
}
