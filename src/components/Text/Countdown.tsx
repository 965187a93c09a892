import { useServerClock } from '../../hooks/useServerClock';
import { formatCountdown, getRemainingSeconds } from '../../utils/formatTimes';
import { Typography, type TypographyProps } from './Typography';

interface CountdownProps extends Omit<TypographyProps, 'children'> {
  deadline: string;
  formatText?: (remainingSeconds: number) => string;
}

/** Counts down on the server's clock. A tick re-renders this component alone. */
export function Countdown({
  deadline,
  formatText = formatCountdown,
  ...textProps
}: CountdownProps) {
  const text = useServerClock(nowMs => formatText(getRemainingSeconds(deadline, nowMs)));
  return (
    <Typography role="timer" isTabular {...textProps}>
      {text}
    </Typography>
  );
}
