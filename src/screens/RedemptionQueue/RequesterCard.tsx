import { Card } from '../../components/Card/Card';
import type { RedemptionReview } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { formatDate } from '../../utils/formatTimes';
import { RequesterRow } from './RequesterRow';
import { RiskBadges } from './RiskBadges';

interface RequesterCardProps {
  review: RedemptionReview;
}

export function RequesterCard({ review }: RequesterCardProps) {
  const { player } = review;
  return (
    <Card className="px-4 pb-4 pt-2">
      <RequesterRow
        player={player}
        subtitle={`Joined ${formatDate(player.createdAt)}\nBalance: ${formatXp(player.xpBalance)}`}
      />
      <RiskBadges redemption={review} />
    </Card>
  );
}
