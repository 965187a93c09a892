import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';

import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useGetPlayerLeaderboardQuery } from '../../store/api/generatedApi';
import { describeRank } from './captions';

export function LeaderboardLink() {
  const navigation = usePlayerNavigation();
  const leaderboard = useGetPlayerLeaderboardQuery({}).currentData;
  const subtitle = leaderboard?.ownEntry
    ? `You're ${describeRank(leaderboard.ownEntry.rank, leaderboard.playerCount)}`
    : 'The top players win XP every week';

  return (
    <Card className="px-4 py-1.5">
      <ListRow
        title="Weekly leaderboard"
        subtitle={subtitle}
        leading={<IconTile icon={ChartNoAxesColumn} />}
        onPress={() => navigation.navigate('Leaderboard')}
      />
    </Card>
  );
}
