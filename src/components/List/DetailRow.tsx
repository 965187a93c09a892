import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PaletteColor } from '../../theme/tokens';
import { Typography } from '../Text/Typography';

interface DetailRowProps {
  label: string;
  value: string | ReactNode;
  color?: PaletteColor;
}

/** A line of a receipt. A value that does not fit beside its label moves to the next line. */
export function DetailRow({ label, value, color }: DetailRowProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-4 py-1.5">
      <Typography color="contentMuted" className="max-w-full grow">
        {label}
      </Typography>
      {typeof value === 'string' ? (
        <Typography variant="smallStrong" color={color} className="max-w-full text-right">
          {value}
        </Typography>
      ) : (
        value
      )}
    </View>
  );
}
