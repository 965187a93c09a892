import { Pressable, View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { FeatureCard } from '../../components/Card/FeatureCard';
import { Badge } from '../../components/Feedback/Badge';
import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { Decoration } from '../../components/Layout/Decoration';
import { Crystal } from '../../components/Media/Crystal';
import { MiningCountdown } from '../../components/Text/MiningCountdown';
import { Typography } from '../../components/Text/Typography';
import { useActionLock } from '../../hooks/useActionLock';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMining } from '../../hooks/useMining';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { formatXp } from '../../utils/formatNumbers';
import { formatDuration } from '../../utils/formatTimes';

export function MiningCard() {
  const navigation = usePlayerNavigation();
  const { phase, run, durationSeconds, fullRunXp, accruedXp, isBusy, startRun, claimRun } =
    useMining();
  const lockReason = useActionLock();
  const textInsetClasses = useIsLargeText() ? 'px-[18px]' : 'pl-[18px] pr-[134px]';
  const buttonProps = {
    size: 'medium',
    isBusy,
    isDisabled: lockReason !== null,
    className: 'mb-4 ml-[18px] min-w-24 self-start',
  } as const;

  return (
    <FeatureCard className="min-h-[140px] justify-center">
      <Decoration>
        <View className="absolute inset-y-0 right-0 justify-center">
          <Crystal size={138} isPulsing={phase === 'running'} />
        </View>
      </Decoration>
      <Pressable
        role="button"
        aria-label="Open mining"
        onPress={() => navigation.navigate('Mining')}
        className="absolute inset-0 active:bg-content/5"
      />
      <View className={`pointer-events-none gap-1 pb-1.5 pt-4 ${textInsetClasses}`}>
        {run && phase === 'running' ? (
          <>
            <Badge tone="live">● Mining</Badge>
            <MiningCountdown run={run} variant="title" />
            <ProgressBar fraction={accruedXp / fullRunXp} label="Mining progress" />
            <Typography variant="caption" className="mb-2.5 mt-1">
              {accruedXp} of {formatXp(fullRunXp)} gathered
            </Typography>
          </>
        ) : (
          <>
            {run ? (
              <Badge tone="live">Ready to claim</Badge>
            ) : (
              <Badge>Mine for {formatDuration(durationSeconds)}</Badge>
            )}
            <Typography variant="title">{formatXp(fullRunXp)}</Typography>
          </>
        )}
      </View>
      {phase === 'idle' && (
        <Button label="Start mining" variant="reward" onPress={startRun} {...buttonProps} />
      )}
      {phase === 'ready' && (
        <Button
          label="Claim"
          accessibilityLabel="Claim mined XP"
          variant="reward"
          onPress={claimRun}
          {...buttonProps}
        />
      )}
      {phase !== 'running' && lockReason !== null && (
        <Typography
          variant="caption"
          className={`pointer-events-none -mt-2 pb-3.5 ${textInsetClasses}`}
        >
          {lockReason}
        </Typography>
      )}
    </FeatureCard>
  );
}
