import { Card } from '../../../components/Card/Card';
import { DetailRow } from '../../../components/List/DetailRow';
import { Amount } from '../../../components/Text/Amount';
import { Typography } from '../../../components/Text/Typography';
import type { PlayerDraw } from '../../../store/api/generatedApi';
import { formatChance } from '../../../utils/formatDraws';
import { formatInteger } from '../../../utils/formatNumbers';

interface EntrySummaryProps {
  draw: PlayerDraw;
  entryCount: number;
  ticketBalance: number;
}

export function EntrySummary({ draw, entryCount, ticketBalance }: EntrySummaryProps) {
  const { ownEntryCount, totalEntryCount } = draw;
  const cost = draw.ticketCost * entryCount;
  const isAffordable = cost <= ticketBalance;
  return (
    <Card tone="inset" className="px-3.5 py-2">
      <DetailRow
        label="Cost"
        value={
          <Amount value={cost} currency="ticket" suffix={cost === 1 ? ' ticket' : ' tickets'} />
        }
      />
      <DetailRow
        label="Tickets left after"
        value={isAffordable ? formatInteger(ticketBalance - cost) : 'Not enough'}
        color={isAffordable ? 'content' : 'danger'}
      />
      <DetailRow
        label="Chance now"
        value={
          <Typography variant="smallStrong" className="text-right">
            {ownEntryCount > 0 && `${formatChance(ownEntryCount, totalEntryCount)} → `}
            <Typography variant="smallStrong" color="success">
              {formatChance(ownEntryCount + entryCount, totalEntryCount + entryCount)}
            </Typography>
          </Typography>
        }
      />
    </Card>
  );
}
