import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { palette } from '../../theme/tokens';

interface FieldButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** A borderless button at the end of a text field. */
export function FieldButton({ icon: Icon, label, onPress }: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="-mr-3 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon size={20} color={palette.contentMuted} />
    </Pressable>
  );
}
