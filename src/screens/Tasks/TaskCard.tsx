import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { TaskProgressBar } from '../../components/Feedback/TaskProgressBar';
import { RowLayout } from '../../components/Layout/RowLayout';
import { TaskIcon } from '../../components/Media/TaskIcon';
import { TaskRewards } from '../../components/Text/TaskRewards';
import { Typography } from '../../components/Text/Typography';
import type { DailyTask } from '../../store/api/generatedApi';
import { getTaskPhase } from '../../utils/taskPhase';
import { TaskAction } from './TaskAction';
import { TaskHint } from './TaskHint';

interface TaskCardProps {
  task: DailyTask;
  /** For a task of an earlier day, which shows its expiry. */
  isEarlier?: boolean;
}

export function TaskCard({ task, isEarlier = false }: TaskCardProps) {
  return (
    <Card tone={getTaskPhase(task) === 'claimable' ? 'reward' : 'plain'} className="gap-3 p-3.5">
      <RowLayout
        leading={<TaskIcon kind={task.kind} isClaimed={task.claimed} />}
        trailing={<TaskAction task={task} />}
      >
        <Typography variant="bodyStrong" color={task.claimed ? 'contentMuted' : 'content'}>
          {task.title}
        </Typography>
        <View className="flex-row flex-wrap gap-x-3">
          <TaskRewards task={task} />
        </View>
      </RowLayout>
      {!task.claimed && (
        <View className="gap-1.5">
          <TaskProgressBar task={task} />
          <View className="flex-row gap-3">
            <TaskHint task={task} isEarlier={isEarlier} />
            <Typography variant="captionStrong" isTabular>
              {task.progress}/{task.target}
            </Typography>
          </View>
        </View>
      )}
    </Card>
  );
}
