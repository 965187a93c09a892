import { useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { formatInteger } from '../../utils/formatNumbers';
import { Typography, type TypographyProps } from './Typography';

interface AnimatedNumberProps extends Omit<TypographyProps, 'children'> {
  value: number;
}

/** Counts from the previous value to a new one. */
export function AnimatedNumber({ value, ...textProps }: AnimatedNumberProps) {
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

  return (
    <Typography isTabular {...textProps}>
      {formatInteger(displayedValue)}
    </Typography>
  );
}
