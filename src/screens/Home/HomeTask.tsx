import { Pressable } from 'react-native';

import { TaskClaimButton } from '../../components/Button/TaskClaimButton';
import { Badge } from '../../components/Feedback/Badge';
import { TaskRow } from '../../components/List/TaskRow';
import { useTaskNavigation } from '../../hooks/useTaskNavigation';
import type { DailyTask } from '../../store/api/generatedApi';
import { getTaskPhase } from '../../utils/taskPhase';

interface HomeTaskProps {
  task: DailyTask;
}

export function HomeTask({ task }: HomeTaskProps) {
  const openActivity = useTaskNavigation()[task.kind];

  switch (getTaskPhase(task)) {
    case 'inProgress':
      return (
        <Pressable role="button" onPress={openActivity} className="active:opacity-60">
          <TaskRow task={task} />
        </Pressable>
      );
    case 'claimable':
      return <TaskRow task={task} trailing={<TaskClaimButton task={task} />} />;
    case 'claimed':
      return <TaskRow task={task} trailing={<Badge tone="success">Claimed</Badge>} />;
  }
}
