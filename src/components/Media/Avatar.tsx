import { Image } from 'react-native';

import { AVATAR_IMAGES } from '../../assets/images';
import type { AvatarKey } from '../../store/api/generatedApi';

interface AvatarProps {
  avatarKey: AvatarKey;
  size?: number;
}

export function Avatar({ avatarKey, size = 40 }: AvatarProps) {
  return (
    <Image
      aria-hidden
      source={AVATAR_IMAGES[avatarKey]}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
