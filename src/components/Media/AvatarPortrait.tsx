import { View } from 'react-native';

import type { AvatarKey } from '../../store/api/generatedApi';
import { Avatar } from './Avatar';

interface AvatarPortraitProps {
  avatarKey: AvatarKey;
}

/** The user's own avatar, large and ringed. */
export function AvatarPortrait({ avatarKey }: AvatarPortraitProps) {
  return (
    <View className="self-center rounded-full border-[3px] border-xp">
      <Avatar avatarKey={avatarKey} size={96} />
    </View>
  );
}
