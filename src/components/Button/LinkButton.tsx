import { Pressable } from 'react-native';

import type { PaletteColor } from '../../theme/tokens';
import { Typography } from '../Text/Typography';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  /** Muted text before the label, such as "New here?". */
  prompt?: string;
  color?: PaletteColor;
  isDisabled?: boolean;
  className?: string;
}

export function LinkButton({
  label,
  onPress,
  prompt,
  color = 'xp',
  isDisabled = false,
  className = '',
}: LinkButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 items-center justify-center active:opacity-60 ${className}`}
    >
      <Typography color="contentMuted" className="text-center">
        {prompt && `${prompt} `}
        <Typography variant="smallStrong" color={isDisabled ? 'contentMuted' : color}>
          {label}
        </Typography>
      </Typography>
    </Pressable>
  );
}
