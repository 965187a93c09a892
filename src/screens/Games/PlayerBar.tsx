import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/Button/IconButton';
import { CompactText } from '../../components/Text/CompactText';
import { Typography } from '../../components/Text/Typography';

interface PlayerBarProps {
  title: string | undefined;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  onClose(): void;
}

export function PlayerBar({ title, subtitle, trailing, onClose }: PlayerBarProps) {
  return (
    <CompactText isFullWidth>
      <View className="flex-row items-center gap-3 px-gutter py-2">
        <IconButton icon={X} label="Close game" onPress={onClose} />
        <View className="flex-1">
          <Typography role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Typography>
          {subtitle}
        </View>
        {trailing}
      </View>
    </CompactText>
  );
}
