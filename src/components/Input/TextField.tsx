import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useContext, useState } from 'react';
import { TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import { useMaxFontScale } from '../../hooks/useMaxFontScale';
import { fonts, palette } from '../../theme/tokens';
import { Decoration } from '../Layout/Decoration';
import { SheetContext } from '../Sheet/SheetContext';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

const INPUT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 54,
  padding: 0,
  color: palette.content,
  fontFamily: fonts.body,
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

const MULTILINE_STYLE: TextStyle = {
  minHeight: 120,
  // Longer text scrolls inside the field, so that the whole field fits above the keyboard.
  maxHeight: 168,
  paddingVertical: 16,
  textAlignVertical: 'top',
};

export interface TextFieldProps
  extends Omit<TextInputProps, 'children'>, Omit<FieldFrameProps, 'children'> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  hintColor,
  icon: Icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(SheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  const maxFontScale = useMaxFontScale();
  const idleBorderClass = isFocused ? 'border-brandBright' : 'border-outlineStrong';

  return (
    <FieldFrame label={label} error={error} hint={hint} hintColor={hintColor}>
      <View
        className={`flex-row items-center gap-3 rounded-input border bg-canvasDeep px-4 ${error ? 'border-danger' : idleBorderClass}`}
      >
        {Icon && (
          <Decoration>
            <View className={inputProps.multiline ? 'self-start pt-4' : 'self-center'}>
              <Icon size={20} color={palette.contentMuted} />
            </View>
          </Decoration>
        )}
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={palette.contentFaint}
          selectionColor={palette.brandBright}
          style={[INPUT_STYLE, inputProps.multiline && MULTILINE_STYLE, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing && <View>{trailing}</View>}
      </View>
    </FieldFrame>
  );
}
