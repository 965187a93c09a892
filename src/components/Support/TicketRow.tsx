import { View } from 'react-native';

import { useServerClock } from '../../hooks/useServerClock';
import type { Role, TicketOwner, TicketSummary } from '../../store/api/generatedApi';
import { formatAge, getElapsedSeconds } from '../../utils/formatTimes';
import { Card } from '../Card/Card';
import { Badge } from '../Feedback/Badge';
import { RowLayout } from '../Layout/RowLayout';
import { Avatar } from '../Media/Avatar';
import { IconTile } from '../Media/IconTile';
import { Typography } from '../Text/Typography';
import { TICKET_CATEGORIES } from './ticketCategories';
import { TicketStateBadge } from './TicketStateBadge';

interface TicketRowProps {
  ticket: TicketSummary;
  viewerRole: Role;
  /** For a list that mixes the tickets of several players. */
  player?: TicketOwner;
  onPress(): void;
}

export function TicketRow({ ticket, viewerRole, player, onPress }: TicketRowProps) {
  const category = TICKET_CATEGORIES[ticket.category];
  const { authorRole, body } = ticket.lastMessage;
  // An operator needs the length of the wait, which a follow-up message does not reset.
  const timestamp = viewerRole === 'operator' ? ticket.stateChangedAt : ticket.updatedAt;
  const age = useServerClock(nowMs => formatAge(getElapsedSeconds(timestamp, nowMs)));

  return (
    <Card className="gap-2.5 p-3.5" onPress={onPress}>
      <RowLayout
        leading={
          player ? <Avatar avatarKey={player.avatarKey} /> : <IconTile icon={category.icon} />
        }
      >
        <Typography variant="smallStrong">{ticket.subject}</Typography>
        <Typography variant="caption" color="contentMuted">
          {player ? `${player.displayName} · ${category.label}` : category.label}
        </Typography>
      </RowLayout>
      <Typography color="contentMuted" numberOfLines={2}>
        {authorRole === 'operator' && (
          <Typography variant="smallStrong" color="brandPale">
            Support:{' '}
          </Typography>
        )}
        {body.replace(/\s+/g, ' ')}
      </Typography>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <TicketStateBadge state={ticket.state} />
        {player?.status === 'suspended' && <Badge tone="danger">Suspended</Badge>}
        <Typography variant="caption" color="contentMuted" className="grow text-right">
          {age}
        </Typography>
      </View>
    </Card>
  );
}
