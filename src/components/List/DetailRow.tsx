import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { PaletteColor } from '../../theme/tokens';
import { Typography } from '../Text/Typography';

interface DetailRowProps {
  label: string;
  value: string | ReactNode;
  color?: PaletteColor;
}

/** A line of a receipt. A value that does not fit beside its label moves to the next line. */
export function DetailRow({ label, value, color }: DetailRowProps) {
  const labelWidthClass = useIsLargeText() ? 'max-w-full' : 'max-w-[70%]';
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 py-1.5">
      <Typography color="contentMuted" className={labelWidthClass}>
        {label}
      </Typography>
      <View className="max-w-full grow items-end">
        {typeof value === 'string' ? (
          <Typography variant="smallStrong" color={color} className="text-right">
            {value}
          </Typography>
        ) : (
          value
        )}
      </View>
    </View>
  );
}
