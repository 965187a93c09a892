import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Typography } from '../../components/Text/Typography';
import { useAccount } from '../../hooks/useHome';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import type { CurrentArena } from '../../store/api/generatedApi';
import { CreateTeamButton } from './CreateTeamButton';
import { MemberAvatars } from './MemberAvatars';

interface NoTeamCardProps {
  arena: CurrentArena;
}

export function NoTeamCard({ arena }: NoTeamCardProps) {
  const navigation = usePlayerNavigation();
  const { avatarKey } = useAccount();
  const hasTeams = arena.teamCount > 0;

  return (
    <Card className="gap-2.5 p-4">
      <View className="items-center gap-1.5 py-1.5">
        <MemberAvatars avatarKeys={[avatarKey]} teamSize={arena.teamSize} size={42} />
        <Typography role="heading" variant="heading" className="mt-2 text-center">
          {hasTeams ? 'Pick your team' : 'Start the first team'}
        </Typography>
        <Typography color="contentMuted" className="text-center">
          All the XP you earn this week counts for your team, even from before you join.
        </Typography>
      </View>
      {hasTeams && (
        <Button
          label="Join a team"
          size="medium"
          onPress={() => navigation.navigate('Teams', { arenaId: arena.id })}
        />
      )}
      <CreateTeamButton arenaId={arena.id} size="medium" variant={hasTeams ? 'outline' : 'brand'} />
    </Card>
  );
}
