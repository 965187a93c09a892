import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';
import { ListRow } from '../List/ListRow';

const THUMB_OFFSET = 20;

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  description?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

/** A switch whose touch target is its whole row. */
export function SwitchRow({
  label,
  isOn,
  onChange,
  description,
  leading,
  isDisabled = false,
}: SwitchRowProps) {
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));

  function toggleSwitch(): void {
    haptics.triggerFeedback('selection');
    onChange(!isOn);
  }

  const track = (
    <View
      className={`w-[50px] items-start rounded-full border p-[3px] ${isOn ? 'border-brandBright bg-brand' : 'border-outlineStrong bg-canvasDeep'} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={`h-[22px] w-[22px] rounded-full ${isOn ? 'bg-content' : 'bg-contentFaint'}`}
        />
      </Animated.View>
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggleSwitch}
      className="active:opacity-60"
    >
      <ListRow title={label} subtitle={description} leading={leading} trailing={track} />
    </Pressable>
  );
}
