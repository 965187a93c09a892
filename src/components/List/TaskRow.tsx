import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DailyTask } from '../../store/api/generatedApi';
import { TaskProgressBar } from '../Feedback/TaskProgressBar';
import { RowLayout } from '../Layout/RowLayout';
import { TaskIcon } from '../Media/TaskIcon';
import { TaskRewards } from '../Text/TaskRewards';
import { Typography } from '../Text/Typography';

interface TaskRowProps {
  task: Omit<DailyTask, 'id' | 'date' | 'expiresAt'>;
  /** Defaults to the task's rewards. */
  trailing?: ReactNode;
}

/** A task as a player sees it on Home. It reads only its props, so it can also show a draft. */
export function TaskRow({ task, trailing }: TaskRowProps) {
  return (
    <RowLayout
      className="min-h-14 py-1.5"
      leading={<TaskIcon kind={task.kind} isClaimed={task.claimed} />}
      trailing={
        <View className="min-w-[73px] items-end gap-0.5">
          {trailing ?? <TaskRewards task={task} />}
        </View>
      }
    >
      <View className="gap-1.5">
        <View className="flex-row items-end gap-1.5">
          <Typography
            variant="smallStrong"
            color={task.claimed ? 'contentMuted' : 'content'}
            className="flex-1"
          >
            {task.title}
          </Typography>
          <Typography variant="caption" color="contentMuted" isTabular className="mb-px">
            {task.progress}/{task.target}
          </Typography>
        </View>
        <TaskProgressBar task={task} />
      </View>
    </RowLayout>
  );
}
