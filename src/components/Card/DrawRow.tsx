import { View } from 'react-native';

import {
  formatChance,
  formatEntryCount,
  formatPrize,
  formatTitleWithPrize,
} from '../../utils/formatDraws';
import { formatAmount } from '../../utils/formatNumbers';
import { formatCountdown } from '../../utils/formatTimes';
import { Badge } from '../Feedback/Badge';
import { RowLayout } from '../Layout/RowLayout';
import { ListRow } from '../List/ListRow';
import { Artwork } from '../Media/Artwork';
import { Countdown } from '../Text/Countdown';
import { Typography } from '../Text/Typography';
import { Card } from './Card';
import type { DrawCardProps } from './DrawCard';

interface DrawRowProps extends DrawCardProps {
  /** Why `action` is disabled. */
  lockReason?: string | null;
}

export function DrawRow({
  draw,
  isDrawing = false,
  action,
  lockReason = null,
  onPress,
}: DrawRowProps) {
  const { ownEntryCount, totalEntryCount } = draw;

  function describeTerms(remainingSeconds: number): string {
    return isDrawing
      ? 'Entries closed'
      : `${formatAmount(draw.ticketCost, 'ticket')} · closes in ${formatCountdown(remainingSeconds)}`;
  }

  const subtitle = (
    <>
      <Countdown
        deadline={draw.closesAt}
        variant="caption"
        color="contentMuted"
        formatText={describeTerms}
      />
      {ownEntryCount > 0 && (
        <Typography variant="caption" color="success">
          {formatEntryCount(ownEntryCount)} · {formatChance(ownEntryCount, totalEntryCount)} chance
        </Typography>
      )}
      {!isDrawing && lockReason !== null && (
        <Typography variant="caption" color="brandPale">
          {lockReason}
        </Typography>
      )}
    </>
  );

  return (
    <Card className="px-3.5 py-1.5">
      <RowLayout
        trailing={
          <View className="py-1.5">
            {isDrawing ? <Badge tone="brand">Drawing…</Badge> : action}
          </View>
        }
      >
        <ListRow
          title={formatTitleWithPrize(draw.prizeTitle, formatPrize(draw))}
          subtitle={subtitle}
          leading={<Artwork name={draw.prizeXp ? 'xp' : 'ticket'} size={42} />}
          trailing={false}
          onPress={onPress}
        />
      </RowLayout>
    </Card>
  );
}
