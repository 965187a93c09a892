import { Card } from '../../components/Card/Card';
import { useOperatorNavigation } from '../../hooks/useNavigators';
import type { RedemptionReview } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { formatDate } from '../../utils/formatTimes';
import { RequesterRow } from './RequesterRow';
import { RiskBadges } from './RiskBadges';

interface RequesterCardProps {
  review: RedemptionReview;
}

export function RequesterCard({ review }: RequesterCardProps) {
  const navigation = useOperatorNavigation();
  const { player } = review;
  return (
    <Card className="px-4 pb-4 pt-2">
      <RequesterRow
        player={player}
        subtitle={`Joined ${formatDate(player.createdAt)}\nBalance: ${formatXp(player.xpBalance)}`}
        onPress={() => navigation.navigate('PlayerDetail', { playerId: review.userId })}
      />
      <RiskBadges redemption={review} />
    </Card>
  );
}
