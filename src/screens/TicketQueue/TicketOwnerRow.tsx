import { ListRow } from '../../components/List/ListRow';
import { Avatar } from '../../components/Media/Avatar';
import { Typography } from '../../components/Text/Typography';
import type { TicketOwner } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { formatDate } from '../../utils/formatTimes';

interface TicketOwnerRowProps {
  player: TicketOwner;
  onPress(): void;
}

export function TicketOwnerRow({ player, onPress }: TicketOwnerRowProps) {
  return (
    <ListRow
      title={player.displayName}
      leading={<Avatar avatarKey={player.avatarKey} />}
      subtitle={
        <>
          <Typography variant="caption" color="contentMuted">
            {formatXp(player.xpBalance)} · joined {formatDate(player.createdAt)}
          </Typography>
          {player.status !== 'active' && (
            <Typography variant="caption" color="danger">
              {player.status === 'suspended'
                ? `Suspended: ${player.suspensionReason}`
                : "Account deleted. They can't read replies."}
            </Typography>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
