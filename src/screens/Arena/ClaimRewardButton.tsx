import { SubmitButton } from '../../components/Button/SubmitButton';
import { useActionLock } from '../../hooks/useActionLock';
import { useToasts } from '../../hooks/useToasts';
import { useClaimWeeklyRewardMutation } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';

interface ClaimRewardButtonProps {
  weekStart: string;
  onClaimed(): void;
}

export function ClaimRewardButton({ weekStart, onClaimed }: ClaimRewardButtonProps) {
  const [claimWeeklyReward, { isLoading, isSuccess }] = useClaimWeeklyRewardMutation();
  const { announceReward, announceFailure } = useToasts();
  const lockReason = useActionLock();

  async function claimReward(): Promise<void> {
    const result = await claimWeeklyReward({ weeklyRewardClaim: { weekStart } });
    if (result.error) {
      announceFailure(result.error);
    } else {
      announceReward(`Weekly reward: +${formatXp(result.data.xpGranted)}`);
      onClaimed();
    }
  }

  return (
    <SubmitButton
      label="Claim weekly reward"
      variant="reward"
      isBusy={isLoading}
      isDisabled={isSuccess}
      lockReason={lockReason}
      onPress={claimReward}
    />
  );
}
