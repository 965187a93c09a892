import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { palette } from '../../theme/tokens';
import { Typography } from '../Text/Typography';
import { FieldError } from './FieldError';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  error?: string;
}

export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps) {
  const uncheckedClass = error
    ? 'border-danger bg-canvasDeep'
    : 'border-outlineStrong bg-canvasDeep';
  return (
    <View className="gap-1">
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-[7px] border-[1.5px] ${isChecked ? 'border-xp bg-xp' : uncheckedClass}`}
        >
          {isChecked && <Check size={16} strokeWidth={3.5} color={palette.onXp} />}
        </View>
        <Typography className="flex-1">{label}</Typography>
      </Pressable>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
