import { View } from 'react-native';

import { Badge } from '../../components/Feedback/Badge';
import { AvatarPortrait } from '../../components/Media/AvatarPortrait';
import { Typography } from '../../components/Text/Typography';
import { useAccount } from '../../hooks/useHome';
import { formatDate } from '../../utils/formatTimes';

export function ProfileIdentity() {
  const { avatarKey, createdAt, displayName, email } = useAccount();
  return (
    <View className="items-center gap-2.5 pb-1">
      <AvatarPortrait avatarKey={avatarKey} />
      <View className="self-stretch">
        <Typography variant="subtitle" className="text-center">
          {displayName}
        </Typography>
        <Typography color="contentMuted" className="text-center">
          {email}
        </Typography>
      </View>
      <Badge tone="brand">Member since {formatDate(createdAt)}</Badge>
    </View>
  );
}
