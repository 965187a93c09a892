import { View } from 'react-native';

import { MiningCountdown } from '../../components/Text/MiningCountdown';
import { Typography } from '../../components/Text/Typography';
import type { MiningControls } from '../../hooks/useMining';
import { formatXp } from '../../utils/formatNumbers';
import { formatClockTime, formatDuration } from '../../utils/formatTimes';

interface MiningStatusProps {
  mining: MiningControls;
}

export function MiningStatus({
  mining: { phase, run, fullRunXp, durationSeconds },
}: MiningStatusProps) {
  return (
    <View className="items-center gap-1">
      {phase === 'idle' && (
        <>
          <Typography variant="title">Ready to mine</Typography>
          <Typography color="contentMuted" className="text-center">
            One tap now, {formatXp(fullRunXp)} in {formatDuration(durationSeconds)}
          </Typography>
        </>
      )}
      {run && phase === 'running' && (
        <>
          <MiningCountdown run={run} variant="hero" />
          <Typography color="contentMuted">Ready at {formatClockTime(run.endsAt)}</Typography>
        </>
      )}
      {phase === 'ready' && (
        <>
          <Typography variant="hero" color="xp">
            {formatXp(fullRunXp)}
          </Typography>
          <Typography color="contentMuted" className="text-center">
            Claim it to start your next run
          </Typography>
        </>
      )}
    </View>
  );
}
