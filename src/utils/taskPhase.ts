type TaskPhase = 'inProgress' | 'claimable' | 'claimed';

export function getTaskPhase(task: {
  progress: number;
  target: number;
  claimed: boolean;
}): TaskPhase {
  if (task.claimed) {
    return 'claimed';
  }
  return task.progress < task.target ? 'inProgress' : 'claimable';
}
