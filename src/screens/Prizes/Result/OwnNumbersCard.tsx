import { Card } from '../../../components/Card/Card';
import { Typography } from '../../../components/Text/Typography';
import type { PlayerDraw } from '../../../store/api/generatedApi';
import { EntryNumbers } from '../EntryNumbers';

interface OwnNumbersCardProps {
  draw: PlayerDraw;
}

export function OwnNumbersCard({ draw }: OwnNumbersCardProps) {
  return (
    <Card className="gap-2.5 p-4">
      <Typography role="heading" variant="heading">
        {draw.ownEntryCount === 1 ? 'Your number' : 'Your numbers'}
      </Typography>
      <EntryNumbers ranges={draw.ownNumbers} winningNumber={draw.winningNumber} />
    </Card>
  );
}
