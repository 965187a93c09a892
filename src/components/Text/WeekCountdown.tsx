import { formatCountdown } from '../../utils/formatTimes';
import { Countdown } from './Countdown';
import type { TypographyProps } from './Typography';

function describeRemainingTime(remainingSeconds: number): string {
  return remainingSeconds > 0
    ? `Ends in ${formatCountdown(remainingSeconds)}`
    : 'Results on the way';
}

interface WeekCountdownProps extends Omit<TypographyProps, 'children'> {
  endsAt: string;
}

export function WeekCountdown({ endsAt, ...textProps }: WeekCountdownProps) {
  return <Countdown deadline={endsAt} formatText={describeRemainingTime} {...textProps} />;
}
