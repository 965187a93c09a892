import { useAnimatedInteger } from '../../hooks/useAnimatedInteger';
import { formatInteger } from '../../utils/formatNumbers';
import { Typography, type TypographyProps } from './Typography';

interface AnimatedNumberProps extends Omit<TypographyProps, 'children'> {
  value: number;
}

/** Counts from the previous value to a new one. */
export function AnimatedNumber({ value, ...textProps }: AnimatedNumberProps) {
  const displayedValue = useAnimatedInteger(value);
  return (
    <Typography isTabular {...textProps}>
      {formatInteger(displayedValue)}
    </Typography>
  );
}
