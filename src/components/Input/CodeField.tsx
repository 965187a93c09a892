import { useState } from 'react';
import { StyleSheet, TextInput, type TextStyle, View } from 'react-native';

import { palette } from '../../theme/tokens';
import { Typography } from '../Text/Typography';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export const CODE_LENGTH = 6;

/** iOS sends no touches to a fully transparent view, which would rule out pasting. */
const INPUT_STYLE: TextStyle = { opacity: 0.02, color: palette.canvasDeep, fontSize: 16 };

interface CodeFieldProps extends Omit<FieldFrameProps, 'children'> {
  value: string;
  onChange(digits: string): void;
}

/** One input lies over the boxes, so that paste, autofill and backspace work as in any field. */
export function CodeField({ value, onChange, ...frameProps }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    if (frameProps.error !== undefined) {
      return 'border border-danger';
    }
    return isFocused && index === value.length
      ? 'border-2 border-xp'
      : 'border border-outlineStrong';
  }

  return (
    <FieldFrame {...frameProps}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-[60px] flex-1 items-center justify-center rounded-input bg-canvasDeep ${getBorderClass(index)}`}
            >
              <Typography variant="title">{value[index]}</Typography>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={frameProps.label}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          keyboardAppearance="dark"
          style={[StyleSheet.absoluteFill, INPUT_STYLE]}
          value={value}
          onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </FieldFrame>
  );
}
