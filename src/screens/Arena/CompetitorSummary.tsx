import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/List/ListRow';
import { Amount } from '../../components/Text/Amount';
import { CompetitorImage } from './CompetitorImage';
import type { Competitor } from './competitors';

interface CompetitorSummaryProps {
  competitor: Competitor;
  label: string;
}

export function CompetitorSummary({ competitor, label }: CompetitorSummaryProps) {
  return (
    <Card tone="inset" className="px-4 py-1.5">
      <ListRow
        title={label}
        leading={<CompetitorImage competitor={competitor} size={48} />}
        trailing={<Amount value={competitor.score} variant="heading" />}
      />
    </Card>
  );
}
