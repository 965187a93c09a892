import { useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns an integer that counts from the previous `value` to the current one. */
export function useAnimatedInteger(value: number): number {
  const [displayedValue, setDisplayedValue] = useState(value);
  const animatedValue = useSharedValue(value);

  useEffect(() => {
    animatedValue.set(withTiming(value, { duration: 700, easing: Easing.out(Easing.cubic) }));
  }, [animatedValue, value]);

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (roundedValue, previousValue) => {
      if (roundedValue !== previousValue) {
        scheduleOnRN(setDisplayedValue, roundedValue);
      }
    },
  );

  return displayedValue;
}
