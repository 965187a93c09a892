import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '../Text/Typography';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps) {
  return (
    <View className="-my-1.5 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1">
      <Typography role="heading" variant="heading" className="shrink">
        {title}
      </Typography>
      {trailing}
    </View>
  );
}
