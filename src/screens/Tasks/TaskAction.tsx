import { Button } from '../../components/Button/Button';
import { TaskClaimButton } from '../../components/Button/TaskClaimButton';
import { Badge } from '../../components/Feedback/Badge';
import { useTaskNavigation } from '../../hooks/useTaskNavigation';
import type { DailyTask, TaskKind } from '../../store/api/generatedApi';
import { getTaskPhase } from '../../utils/taskPhase';

const ACTIVITY_LABELS: Record<TaskKind, string> = {
  playMinutes: 'Play',
  mineOnce: 'Mine',
  enterDraw: 'Enter',
  share: 'Share',
};

interface TaskActionProps {
  task: DailyTask;
}

export function TaskAction({ task }: TaskActionProps) {
  const openActivity = useTaskNavigation()[task.kind];

  switch (getTaskPhase(task)) {
    case 'inProgress':
      return (
        <Button
          label={ACTIVITY_LABELS[task.kind]}
          accessibilityLabel={`${ACTIVITY_LABELS[task.kind]}: ${task.title}`}
          variant="outline"
          size="medium"
          className="min-w-[76px]"
          onPress={openActivity}
        />
      );
    case 'claimable':
      return <TaskClaimButton task={task} />;
    case 'claimed':
      return <Badge tone="success">Claimed</Badge>;
  }
}
