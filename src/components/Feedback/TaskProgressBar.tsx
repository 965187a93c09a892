import type { DailyTask } from '../../store/api/generatedApi';
import { ProgressBar } from './ProgressBar';

interface TaskProgressBarProps {
  task: Pick<DailyTask, 'title' | 'progress' | 'target'>;
}

export function TaskProgressBar({ task: { title, progress, target } }: TaskProgressBarProps) {
  return (
    <ProgressBar
      fraction={progress / target}
      label={`Progress: ${title}`}
      color={progress < target ? 'brandBright' : 'success'}
    />
  );
}
