import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/List/ListRow';
import { Artwork } from '../../components/Media/Artwork';
import { useHome } from '../../hooks/useHome';
import { formatXp } from '../../utils/formatNumbers';
import { BonusProgress } from './BonusProgress';

interface OwnBonusCardProps {
  /** Null for a user who signed up without a code. */
  progressXp: number | null;
}

/** Shown to a referred user until their own bonus is paid. */
export function OwnBonusCard({ progressXp }: OwnBonusCardProps) {
  const { thresholdXp, bonusXp } = useHome().referralTerms;
  if (progressXp === null || progressXp >= thresholdXp) {
    return null;
  }
  return (
    <Card tone="reward" className="px-3.5 py-1.5">
      <ListRow
        leading={<Artwork name="xp" size={40} />}
        title={`Your ${formatXp(bonusXp)} is waiting`}
        subtitle="You joined with a friend's code."
      />
      <BonusProgress progressXp={progressXp} label="Progress to your bonus" />
    </Card>
  );
}
