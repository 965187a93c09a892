import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { type GradientName, palette, type PaletteColor } from '../../theme/tokens';
import { Spinner } from '../Feedback/Spinner';
import { GradientFill } from '../Media/GradientFill';
import { Typography } from '../Text/Typography';

interface Appearance {
  className: string;
  textColor: PaletteColor;
  gradient?: GradientName;
}

const APPEARANCES = {
  brand: { className: 'bg-brand', textColor: 'content', gradient: 'brandButton' },
  /** For every button that pays. */
  reward: { className: 'bg-xp', textColor: 'onXp', gradient: 'xpButton' },
  outline: { className: 'border border-brandBright/70 bg-brand/20', textColor: 'content' },
  danger: { className: 'border border-danger/60 bg-danger/10', textColor: 'danger' },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = { className: 'bg-content/10', textColor: 'contentMuted' };

const SIZE_CLASSES = { large: 'min-h-14 px-6', medium: 'min-h-11 px-4', narrow: 'min-h-11 px-1' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof APPEARANCES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a label that several buttons on a screen share, such as "Claim". */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'brand',
  size = 'large',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const appearance: Appearance = isDisabled ? DISABLED_APPEARANCE : APPEARANCES[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`scale-100 items-center justify-center overflow-hidden rounded-sheet py-1.5 active:scale-[0.97] active:opacity-90 ${SIZE_CLASSES[size]} ${appearance.className} ${className}`}
    >
      {appearance.gradient && <GradientFill name={appearance.gradient} direction="vertical" />}
      <View
        // Otherwise the change of opacity reparents the label, also while its screen is closing.
        collapsable={false}
        className={`max-w-full flex-row items-center gap-2 ${isBusy ? 'opacity-0' : 'opacity-100'}`}
      >
        {Icon && <Icon size={size === 'large' ? 19 : 16} color={palette[appearance.textColor]} />}
        <Typography
          variant={size === 'large' ? 'button' : 'figure'}
          color={appearance.textColor}
          className="shrink text-center"
        >
          {label}
        </Typography>
      </View>
      {isBusy && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner color={appearance.textColor} />
        </View>
      )}
    </Pressable>
  );
}
