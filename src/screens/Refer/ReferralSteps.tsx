import Gift from 'lucide-react-native/icons/gift';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import { useHome } from '../../hooks/useHome';
import { formatXp } from '../../utils/formatNumbers';

export function ReferralSteps() {
  const { thresholdXp, bonusXp, perkPercent } = useHome().referralTerms;
  return (
    <Card className="px-3.5 py-1.5">
      <ListRow
        leading={<IconTile icon={UserPlus} />}
        title="A friend joins with your code"
        subtitle="They enter it when they sign up."
      />
      <ListRow
        leading={<IconTile icon={Gift} color="xp" />}
        title={`You both get ${formatXp(bonusXp)}`}
        subtitle={`Once they've earned ${formatXp(thresholdXp)} from games, tasks, mining, streaks or drops.`}
      />
      <ListRow
        leading={<IconTile icon={TrendingUp} color="success" />}
        title={`Then you keep earning ${perkPercent}%`}
        subtitle="Of each game, task and mining reward they earn, rounded down. They keep all of theirs."
      />
    </Card>
  );
}
