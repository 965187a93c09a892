import { useActionLock } from '../../hooks/useActionLock';
import { useStoreDispatch } from '../../hooks/useStore';
import { useToasts } from '../../hooks/useToasts';
import { updateHome } from '../../store/api/cacheTags';
import { type DailyTask, useClaimTaskMutation } from '../../store/api/generatedApi';
import { formatRewards } from '../../utils/formatRewards';
import { Button } from './Button';

interface TaskClaimButtonProps {
  task: DailyTask;
}

export function TaskClaimButton({ task: { id, title } }: TaskClaimButtonProps) {
  const dispatch = useStoreDispatch();
  const [sendClaim, { isLoading }] = useClaimTaskMutation();
  const isLocked = useActionLock() !== null;
  const { announceReward, announceFailure } = useToasts();

  async function claimTask(): Promise<void> {
    const { data: grant, error } = await sendClaim({ id });
    if (error) {
      announceFailure(error);
      return;
    }
    dispatch(
      updateHome(({ tasks }) => {
        tasks.items = tasks.items.map(task => (task.id === id ? { ...task, claimed: true } : task));
      }),
    );
    announceReward(`+${formatRewards(grant.xpGranted, grant.ticketsGranted)}`);
  }

  return (
    <Button
      label="Claim"
      accessibilityLabel={`Claim: ${title}`}
      variant="reward"
      size="medium"
      isBusy={isLoading}
      isDisabled={isLocked}
      onPress={claimTask}
    />
  );
}
