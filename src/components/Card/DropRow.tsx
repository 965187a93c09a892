import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DropPhase } from '../../hooks/useDrops';
import type { PublicDrop } from '../../store/api/generatedApi';
import { formatAmount, formatInteger } from '../../utils/formatNumbers';
import { Badge } from '../Feedback/Badge';
import { ListRow } from '../List/ListRow';
import { Artwork } from '../Media/Artwork';
import { Countdown } from '../Text/Countdown';
import { Typography } from '../Text/Typography';
import { Card } from './Card';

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
  const isUpcoming = phase === 'upcoming';
  return (
    <Card tone={isLive ? 'success' : 'plain'} className="py-0.5 pl-2.5 pr-3.5">
      <ListRow
        title={`${drop.title} · ${formatAmount(drop.amount, drop.currency)}`}
        leading={
          <View className={`-mr-1 ${phase === 'exhausted' ? 'opacity-40' : 'opacity-100'}`}>
            <Artwork name="parachute" size={48} />
          </View>
        }
        subtitle={
          <>
            <Typography variant="caption" color="contentMuted">
              {isLive && (
                <>
                  <Typography variant="caption" color="success">
                    ● Live
                  </Typography>
                  {' · '}
                </>
              )}
              {isUpcoming ? 'Opens in ' : `${formatInteger(drop.remaining)} left · `}
              <Countdown
                deadline={isUpcoming ? drop.opensAt : drop.closesAt}
                variant="caption"
                color="contentMuted"
              />
            </Typography>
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
