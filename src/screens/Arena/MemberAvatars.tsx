import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Avatar } from '../../components/Media/Avatar';
import type { AvatarKey } from '../../store/api/generatedApi';
import { palette } from '../../theme/tokens';

const MAX_SLOT_COUNT = 5;

interface MemberAvatarsProps {
  avatarKeys: AvatarKey[];
  teamSize: number;
  size: number;
}

/** The first slots of a team, each with its member or empty. */
export function MemberAvatars({ avatarKeys, teamSize, size }: MemberAvatarsProps) {
  const slots = Array.from(
    { length: Math.min(teamSize, MAX_SLOT_COUNT) },
    (_, index) => avatarKeys[index],
  );
  return (
    <View aria-hidden className="flex-row" style={{ gap: size / 7 }}>
      {slots.map((avatarKey, index) =>
        avatarKey ? (
          <Avatar key={index} avatarKey={avatarKey} size={size} />
        ) : (
          <View
            key={index}
            className="items-center justify-center rounded-full border border-dashed border-outlineStrong"
            style={{ width: size, height: size }}
          >
            <Plus size={size * 0.42} color={palette.contentFaint} />
          </View>
        ),
      )}
    </View>
  );
}
