import { Image, Pressable, View } from 'react-native';

import { AVATAR_IMAGES } from '../../assets/images';
import { useServices } from '../../services/ServicesContext';
import type { AvatarKey } from '../../store/api/generatedApi';
import { FieldFrame } from './FieldFrame';

const AVATAR_LABELS: Record<AvatarKey, string> = {
  'avatar-01': 'Smiling violet gem',
  'avatar-02': 'Laughing amber gem',
  'avatar-03': 'Green gem in sunglasses',
  'avatar-04': 'Winking pink gem',
  'avatar-05': 'Smiling blue gem',
  'avatar-06': 'Laughing coral gem',
  'avatar-07': 'Violet gem in sunglasses',
  'avatar-08': 'Winking amber gem',
  'avatar-09': 'Smiling green gem',
  'avatar-10': 'Laughing pink gem',
  'avatar-11': 'Blue gem in sunglasses',
  'avatar-12': 'Winking coral gem',
};

const AVATAR_KEYS = Object.keys(AVATAR_LABELS) as AvatarKey[];

interface AvatarPickerProps {
  value: AvatarKey;
  onChange(avatarKey: AvatarKey): void;
}

export function AvatarPicker({ value, onChange }: AvatarPickerProps) {
  const { haptics } = useServices();

  function selectAvatar(avatarKey: AvatarKey): void {
    haptics.triggerFeedback('selection');
    onChange(avatarKey);
  }

  return (
    <FieldFrame label="Avatar">
      <View role="radiogroup" className="-mx-1.5 flex-row flex-wrap">
        {AVATAR_KEYS.map(avatarKey => (
          <Pressable
            key={avatarKey}
            role="radio"
            aria-label={AVATAR_LABELS[avatarKey]}
            aria-checked={avatarKey === value}
            onPress={() => selectAvatar(avatarKey)}
            className="grow basis-[24%] p-1.5 active:opacity-70"
          >
            <View
              className={`aspect-square overflow-hidden rounded-card border-[2.5px] ${avatarKey === value ? 'border-xp' : 'border-outline'}`}
            >
              <Image source={AVATAR_IMAGES[avatarKey]} style={{ width: '100%', height: '100%' }} />
            </View>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
