import { View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { RowLayout } from '../../components/Layout/RowLayout';
import { Avatar } from '../../components/Media/Avatar';
import { BalanceChip } from '../../components/Text/BalanceChip';
import { hasLongWord } from '../../components/Text/hasLongWord';
import { Typography } from '../../components/Text/Typography';
import type { PlayerDetail } from '../../store/api/generatedApi';

interface PlayerCardProps {
  player: PlayerDetail;
}

export function PlayerCard({ player }: PlayerCardProps) {
  return (
    <FeatureCard className="gap-3.5 p-[18px]">
      <RowLayout
        leading={
          <View className="rounded-full border-2 border-content/30">
            <Avatar avatarKey={player.avatarKey} size={52} />
          </View>
        }
      >
        <Typography
          role="heading"
          variant={hasLongWord(player.displayName) ? 'smallStrong' : 'heading'}
        >
          {player.displayName}
        </Typography>
      </RowLayout>
      {player.email !== null && <Typography selectable>{player.email}</Typography>}
      <View className="flex-row flex-wrap gap-2">
        <BalanceChip currency="xp" value={player.xpBalance} suffix=" XP" />
        <BalanceChip currency="ticket" value={player.ticketBalance} />
      </View>
    </FeatureCard>
  );
}
