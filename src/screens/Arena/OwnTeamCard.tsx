import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { RowLayout } from '../../components/Layout/RowLayout';
import { Amount } from '../../components/Text/Amount';
import { Typography } from '../../components/Text/Typography';
import { useAccount } from '../../hooks/useHome';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import type { CurrentArena, OwnTeam } from '../../store/api/generatedApi';
import { describeMemberCount, describeRank, describeTeamGap } from './captions';
import { convertPlayer } from './competitors';
import { RankRow } from './RankRow';

interface OwnTeamCardProps {
  arena: CurrentArena;
  team: OwnTeam;
}

export function OwnTeamCard({ arena, team }: OwnTeamCardProps) {
  const navigation = usePlayerNavigation();
  const account = useAccount();
  const targetScore = team.teamAhead?.score ?? team.score;

  return (
    <Card className="gap-2.5 p-4">
      <RowLayout trailing={<Amount value={team.score} variant="subtitle" />} userText={team.name}>
        <Typography variant="caption" color="contentMuted">
          Your team · {describeRank(team.rank, arena.teamCount)}
        </Typography>
        <Typography role="heading" variant="heading">
          {team.name}
        </Typography>
      </RowLayout>
      <ProgressBar
        label="Progress to the team ahead"
        fraction={targetScore > 0 ? team.score / targetScore : 0}
        color={team.teamAhead ? 'xp' : 'success'}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Typography variant="caption" color="contentMuted" className="shrink">
          {describeTeamGap(team)}
        </Typography>
        <Typography variant="caption" color="contentMuted">
          {describeMemberCount(team.memberCount, arena.teamSize)}
        </Typography>
      </View>
      <View>
        {team.members.map((member, index) => (
          <RankRow
            key={member.userId}
            competitor={convertPlayer({ ...member, rank: index + 1 }, account.id)}
          />
        ))}
      </View>
      <Button
        label="See all teams"
        variant="outline"
        size="medium"
        icon={Users}
        onPress={() => navigation.navigate('Teams', { arenaId: arena.id })}
      />
    </Card>
  );
}
