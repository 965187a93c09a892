import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../Button/IconButton';
import { CompactText } from '../Text/CompactText';
import { Typography } from '../Text/Typography';

interface ScreenHeaderProps {
  title?: string;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, trailing }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <CompactText isFullWidth={trailing !== undefined}>
      <View className="flex-row items-center gap-3 px-gutter pb-3.5 pt-2">
        <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
        <View className="flex-1">
          {title !== undefined && (
            <Typography role="heading" variant="heading" color="brandBright" numberOfLines={2}>
              {title}
            </Typography>
          )}
        </View>
        {trailing}
      </View>
    </CompactText>
  );
}
