import { ListRow } from '../../components/List/ListRow';
import { Avatar } from '../../components/Media/Avatar';
import { Typography } from '../../components/Text/Typography';
import { useOperatorNavigation } from '../../hooks/useNavigators';
import type { PlayerSummary } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { PlayerBadges } from './PlayerBadges';

interface PlayerRowProps {
  player: PlayerSummary;
}

export function PlayerRow({ player }: PlayerRowProps) {
  const navigation = useOperatorNavigation();
  const isActivePlayer = player.status === 'active' && player.role === 'player';

  return (
    <ListRow
      title={player.displayName}
      leading={<Avatar avatarKey={player.avatarKey} />}
      subtitle={
        <>
          {player.email !== null && (
            <Typography variant="caption" color="contentMuted">
              {player.email}
            </Typography>
          )}
          <Typography variant="captionStrong" color="xp">
            {formatXp(player.xpBalance)}
          </Typography>
          {!isActivePlayer && <PlayerBadges player={player} />}
        </>
      }
      onPress={() => navigation.push('PlayerDetail', { playerId: player.id })}
    />
  );
}
