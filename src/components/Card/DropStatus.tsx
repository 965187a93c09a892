import type { DropPhase } from '../../hooks/usePhasedDrops';
import type { PublicDrop } from '../../store/api/generatedApi';
import { formatCount, formatInteger } from '../../utils/formatNumbers';
import { Countdown } from '../Text/Countdown';
import { Typography } from '../Text/Typography';

const TEXT_PROPS = { variant: 'caption', color: 'contentMuted' } as const;

interface DropStatusProps {
  drop: Omit<PublicDrop, 'id'>;
  phase: DropPhase;
}

export function DropStatus({ drop, phase }: DropStatusProps) {
  switch (phase) {
    case 'upcoming':
      return (
        <Typography {...TEXT_PROPS}>
          Opens in <Countdown deadline={drop.opensAt} {...TEXT_PROPS} />
        </Typography>
      );
    case 'live':
      return (
        <Typography {...TEXT_PROPS}>
          <Typography variant="caption" color="success">
            ● Live
          </Typography>
          {` · ${formatInteger(drop.remaining)} left · `}
          <Countdown deadline={drop.closesAt} {...TEXT_PROPS} />
        </Typography>
      );
    case 'grabbed':
      return <Typography {...TEXT_PROPS}>It's in your wallet</Typography>;
    case 'exhausted':
      return (
        <Typography {...TEXT_PROPS}>Went to {formatCount(drop.quantity, 'player')}</Typography>
      );
  }
}
