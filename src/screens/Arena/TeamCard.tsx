import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Badge } from '../../components/Feedback/Badge';
import { ListRow } from '../../components/List/ListRow';
import { Amount } from '../../components/Text/Amount';
import { useActionLock } from '../../hooks/useActionLock';
import type { CurrentArena, TeamListItem } from '../../store/api/generatedApi';
import { describeMemberCount } from './captions';
import { CompetitorButton } from './CompetitorButton';
import { CompetitorImage } from './CompetitorImage';
import { convertTeam } from './competitors';
import { MemberAvatars } from './MemberAvatars';

interface TeamCardProps {
  arena: CurrentArena;
  team: TeamListItem;
  onJoin(): void;
}

export function TeamCard({ arena, team, onJoin }: TeamCardProps) {
  const isLocked = useActionLock({ isPlayersOnly: true }) !== null;
  const competitor = convertTeam(team, arena.ownTeam?.id);
  const isFull = team.memberCount >= arena.teamSize;

  return (
    <Card className="px-4 pb-2.5 pt-1.5">
      <CompetitorButton competitor={competitor}>
        <ListRow
          title={team.name}
          subtitle={describeMemberCount(team.memberCount, arena.teamSize)}
          leading={<CompetitorImage competitor={competitor} size={44} />}
          trailing={<Amount value={team.score} />}
        />
      </CompetitorButton>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-2">
        <MemberAvatars avatarKeys={team.avatarKeys} teamSize={arena.teamSize} size={27} />
        {competitor.isOwn && <Badge tone="success">Your team</Badge>}
        {isFull && !competitor.isOwn && <Badge>Full</Badge>}
        {!isFull && arena.ownTeam === null && (
          <Button
            label="Join"
            accessibilityLabel={`Join ${team.name}`}
            variant="outline"
            size="medium"
            className="min-w-20"
            isDisabled={isLocked}
            onPress={onJoin}
          />
        )}
      </View>
    </Card>
  );
}
