import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { palette } from '../../theme/tokens';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, isDisabled = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 scale-100 items-center justify-center rounded-input border border-outline bg-canvasDeep/60 active:scale-95 active:bg-surfaceRaised ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Icon size={21} color={palette.content} />
    </Pressable>
  );
}
