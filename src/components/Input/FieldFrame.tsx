import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PaletteColor } from '../../theme/tokens';
import { Typography } from '../Text/Typography';
import { FieldError } from './FieldError';

export interface FieldFrameProps {
  label: string;
  children: ReactNode;
  error?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  hintColor?: PaletteColor;
}

/** The label above a control, and the error or hint below it. */
export function FieldFrame({
  label,
  children,
  error,
  hint,
  hintColor = 'contentMuted',
}: FieldFrameProps) {
  return (
    <View className="gap-1.5">
      <Typography variant="caption" color="contentMuted">
        {label}
      </Typography>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Typography variant="caption" color={hintColor}>
          {hint}
        </Typography>
      )}
    </View>
  );
}
