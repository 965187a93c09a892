import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { PaletteColor } from '../../theme/tokens';
import { Typography } from '../Text/Typography';

const COLUMN_CLASSES = { row: '', label: 'max-w-[65%]', value: 'min-w-0 flex-1' };
/** Moves a value that does not fit beside its label to the next line. */
const WRAPPING_CLASSES = { row: 'flex-wrap', label: 'max-w-full', value: 'max-w-full grow' };

interface DetailRowProps {
  label: string;
  value: string | ReactNode;
  color?: PaletteColor;
}

/** A line of a receipt. */
export function DetailRow({ label, value, color }: DetailRowProps) {
  const classes = useIsLargeText() ? WRAPPING_CLASSES : COLUMN_CLASSES;
  return (
    <View className={`flex-row items-center justify-between gap-x-4 py-1.5 ${classes.row}`}>
      <Typography color="contentMuted" className={classes.label}>
        {label}
      </Typography>
      {typeof value === 'string' ? (
        <Typography variant="smallStrong" color={color} className={`text-right ${classes.value}`}>
          {value}
        </Typography>
      ) : (
        value
      )}
    </View>
  );
}
