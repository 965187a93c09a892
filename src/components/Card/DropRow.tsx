import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DropPhase } from '../../hooks/usePhasedDrops';
import type { PublicDrop } from '../../store/api/generatedApi';
import { formatTitleWithPrize } from '../../utils/formatDraws';
import { formatAmount } from '../../utils/formatNumbers';
import { Badge } from '../Feedback/Badge';
import { ListRow } from '../List/ListRow';
import { Artwork } from '../Media/Artwork';
import { Typography } from '../Text/Typography';
import { Card } from './Card';
import { DropStatus } from './DropStatus';

const PHASE_BADGES: Partial<Record<DropPhase, ReactNode>> = {
  grabbed: <Badge tone="success">Grabbed</Badge>,
  exhausted: <Badge>All gone</Badge>,
};

interface DropRowProps {
  drop: Omit<PublicDrop, 'id'>;
  phase: DropPhase;
  /** Shown while `phase` is `live`. */
  action?: ReactNode;
  /** Why `action` is disabled. */
  lockReason?: string | null;
}

export function DropRow({ drop, phase, action, lockReason = null }: DropRowProps) {
  const isLive = phase === 'live';
  return (
    <Card tone={isLive ? 'success' : 'plain'} className="py-0.5 pl-2.5 pr-3.5">
      <ListRow
        title={formatTitleWithPrize(drop.title, formatAmount(drop.amount, drop.currency))}
        leading={
          <View className={`-mx-1.5 ${phase === 'exhausted' ? 'opacity-40' : 'opacity-100'}`}>
            <Artwork name="parachute" size={48} />
          </View>
        }
        subtitle={
          <>
            <DropStatus drop={drop} phase={phase} />
            {isLive && lockReason !== null && (
              <Typography variant="caption" color="contentMuted">
                {lockReason}
              </Typography>
            )}
          </>
        }
        trailing={isLive ? action : PHASE_BADGES[phase]}
      />
    </Card>
  );
}
