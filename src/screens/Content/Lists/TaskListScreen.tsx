import { useState } from 'react';

import { TaskIcon } from '../../../components/Media/TaskIcon';
import { useScheduledTaskPagesInfiniteQuery } from '../../../store/api/contentPages';
import {
  type ScheduledTask,
  type ScheduleView,
  useCancelTaskMutation,
  useStopTaskSeriesMutation,
} from '../../../store/api/generatedApi';
import { formatRewards } from '../../../utils/formatRewards';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import { formatDay } from '../schedule';
import type { ContentSummary } from './ContentRow';
import { ScheduleList } from './ScheduleList';

function summarizeTask(task: ScheduledTask): ContentSummary {
  return {
    leading: <TaskIcon kind={task.kind} isClaimed={false} />,
    title: task.title,
    subtitle: formatRewards(task.xpReward, task.ticketReward),
  };
}

export function TaskListScreen({ navigation }: ContentScreenProps<'TaskList'>) {
  const [view, setView] = useState<ScheduleView>('current');
  const tasksQuery = useScheduledTaskPagesInfiniteQuery(view);
  const [cancelTask] = useCancelTaskMutation();
  const [stopSeries] = useStopTaskSeriesMutation();
  return (
    <ScheduleList
      kind={CONTENT_KINDS.task}
      query={tasksQuery}
      view={view}
      onViewChange={setView}
      summarizeRecord={summarizeTask}
      formatTiming={task => formatDay(task.date)}
      cancellationMessage="Players who have completed it keep their reward, and it disappears for the others."
      onOpenForm={params => navigation.navigate('TaskForm', params)}
      onCancel={cancelTask}
      onStopSeries={stopSeries}
    />
  );
}
