import { Countdown } from '../../components/Text/Countdown';
import { Typography } from '../../components/Text/Typography';
import { useActionLock } from '../../hooks/useActionLock';
import type { DailyTask, TaskKind } from '../../store/api/generatedApi';
import { formatDuration } from '../../utils/formatTimes';
import { getTaskPhase } from '../../utils/taskPhase';

const COUNTING_HINTS: Record<TaskKind, string> = {
  playMinutes: 'Time in any game counts',
  mineOnce: 'Counts when you start a run',
  enterDraw: 'Each entry in a draw counts',
  share: 'Counts when you send your code',
};

interface TaskHintProps {
  /** Not yet claimed. */
  task: DailyTask;
  isEarlier: boolean;
}

export function TaskHint({ task, isEarlier }: TaskHintProps) {
  const lockReason = useActionLock();
  const textProps = { variant: 'caption', className: 'flex-1' } as const;

  if (isEarlier && lockReason === null) {
    return (
      <Countdown
        color="xp"
        deadline={task.expiresAt}
        formatText={seconds => `Expires in ${formatDuration(seconds)}`}
        {...textProps}
      />
    );
  }
  const claimHint = lockReason ?? 'Ready to claim';
  return (
    <Typography color="contentMuted" {...textProps}>
      {getTaskPhase(task) === 'inProgress' ? COUNTING_HINTS[task.kind] : claimHint}
    </Typography>
  );
}
