import { Card } from '../../components/Card/Card';
import { DetailRow } from '../../components/List/DetailRow';
import type { PlayerDetail } from '../../store/api/generatedApi';
import { formatInteger, formatXp } from '../../utils/formatNumbers';
import { formatDate } from '../../utils/formatTimes';
import { PlayerBadges } from './PlayerBadges';

interface PlayerFactsProps {
  player: PlayerDetail;
}

export function PlayerFacts({ player }: PlayerFactsProps) {
  const { createdAt, referralCode, referrals } = player;
  return (
    <Card className="px-4 py-2.5">
      <DetailRow label="Status" value={<PlayerBadges player={player} />} />
      <DetailRow label="Joined" value={formatDate(createdAt)} />
      {referralCode !== null && <DetailRow label="Referral code" value={referralCode} />}
      {referrals.friendCount > 0 && (
        <>
          <DetailRow label="Friends invited" value={formatInteger(referrals.friendCount)} />
          <DetailRow label="Earned from friends" value={formatXp(referrals.xpEarned)} />
        </>
      )}
    </Card>
  );
}
