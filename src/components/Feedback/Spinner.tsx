import { ActivityIndicator } from 'react-native';

import { palette, type PaletteColor } from '../../theme/tokens';

interface SpinnerProps {
  color?: PaletteColor;
}

export function Spinner({ color = 'brandBright' }: SpinnerProps) {
  return <ActivityIndicator aria-label="Loading" color={palette[color]} />;
}
