import type { DailyTask } from '../store/api/generatedApi';
import { useHome } from './useHome';

interface TaskGroups {
  todayTasks: DailyTask[];
  /** Completed on an earlier day, and either unclaimed or claimed today. */
  earlierTasks: DailyTask[];
  resetsAt: string;
  graceDayCount: number;
}

export function useTasks(): TaskGroups {
  const { items, today, resetsAt, graceDayCount } = useHome().tasks;
  return {
    todayTasks: items.filter(task => task.date === today),
    earlierTasks: items.filter(task => task.date !== today),
    resetsAt,
    graceDayCount,
  };
}
