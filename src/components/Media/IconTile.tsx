import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { palette, type PaletteColor } from '../../theme/tokens';

interface IconTileProps {
  icon: LucideIcon;
  color?: PaletteColor;
}

export function IconTile({ icon: Icon, color = 'brandBright' }: IconTileProps) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-surfaceRaised">
      <Icon size={20} color={palette[color]} />
    </View>
  );
}
