import { View } from 'react-native';

import { Badge, type BadgeTone } from '../../components/Feedback/Badge';
import type { PlayerSummary, UserStatus } from '../../store/api/generatedApi';

const STATUS_BADGES: Record<UserStatus, { label: string; tone: BadgeTone }> = {
  active: { label: 'Active', tone: 'success' },
  suspended: { label: 'Suspended', tone: 'danger' },
  deletionPending: { label: 'Being deleted', tone: 'reward' },
  erased: { label: 'Deleted', tone: 'neutral' },
};

interface PlayerBadgesProps {
  player: PlayerSummary;
}

export function PlayerBadges({ player }: PlayerBadgesProps) {
  const { label, tone } = STATUS_BADGES[player.status];
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {player.role === 'operator' && <Badge tone="brand">Operator</Badge>}
      <Badge tone={tone}>{label}</Badge>
    </View>
  );
}
