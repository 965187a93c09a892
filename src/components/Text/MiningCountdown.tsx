import type { MiningRun } from '../../store/api/generatedApi';
import { formatCountdown, getRemainingSeconds } from '../../utils/formatTimes';
import { Countdown } from './Countdown';
import type { TypographyVariant } from './Typography';

interface MiningCountdownProps {
  run: MiningRun;
  variant: TypographyVariant;
}

export function MiningCountdown({ run, variant }: MiningCountdownProps) {
  // The estimate of the server's time lags by the network delay, which would show 8:00:01.
  const durationSeconds = getRemainingSeconds(run.endsAt, Date.parse(run.startedAt));
  return (
    <Countdown
      deadline={run.endsAt}
      variant={variant}
      formatText={remainingSeconds => formatCountdown(Math.min(remainingSeconds, durationSeconds))}
    />
  );
}
