import { View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { Avatar } from '../../components/Media/Avatar';
import { BalanceChip } from '../../components/Text/BalanceChip';
import { Typography } from '../../components/Text/Typography';
import type { PlayerDetail } from '../../store/api/generatedApi';

interface PlayerCardProps {
  player: PlayerDetail;
}

export function PlayerCard({ player }: PlayerCardProps) {
  return (
    <FeatureCard className="gap-3.5 p-[18px]">
      <View className="flex-row items-center gap-3">
        <View className="rounded-full border-2 border-content/30">
          <Avatar avatarKey={player.avatarKey} size={52} />
        </View>
        <View className="flex-1 gap-0.5">
          <Typography role="heading" variant="heading">
            {player.displayName}
          </Typography>
          {player.email !== null && (
            <Typography variant="caption" selectable>
              {player.email}
            </Typography>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <BalanceChip currency="xp" value={player.xpBalance} suffix=" XP" />
        <BalanceChip currency="ticket" value={player.ticketBalance} />
      </View>
    </FeatureCard>
  );
}
