import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PaletteColor } from '../../theme/tokens';
import { Typography } from '../Text/Typography';

interface DetailRowProps {
  label: string;
  value: string | ReactNode;
  color?: PaletteColor;
}

/** A line of a receipt. */
export function DetailRow({ label, value, color }: DetailRowProps) {
  return (
    <View className="flex-row items-center justify-between gap-4 py-1.5">
      <Typography color="contentMuted" className="max-w-[65%]">
        {label}
      </Typography>
      {typeof value === 'string' ? (
        <Typography variant="smallStrong" color={color} className="min-w-0 flex-1 text-right">
          {value}
        </Typography>
      ) : (
        value
      )}
    </View>
  );
}
