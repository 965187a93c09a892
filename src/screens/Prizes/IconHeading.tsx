import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Decoration } from '../../components/Layout/Decoration';
import { IconTile } from '../../components/Media/IconTile';
import { Typography } from '../../components/Text/Typography';
import type { PaletteColor } from '../../theme/tokens';

interface IconHeadingProps {
  icon: LucideIcon;
  title: string;
  iconColor?: PaletteColor;
}

export function IconHeading({ icon, title, iconColor }: IconHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Decoration>
        <IconTile icon={icon} color={iconColor} />
      </Decoration>
      <Typography role="heading" variant="heading" className="flex-1">
        {title}
      </Typography>
    </View>
  );
}
