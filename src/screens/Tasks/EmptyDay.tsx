import { EmptyState } from '../../components/Feedback/EmptyState';
import { useServerClock } from '../../hooks/useServerClock';
import { useTaskNavigation } from '../../hooks/useTaskNavigation';
import { formatDeadline } from '../../utils/formatTimes';

interface EmptyDayProps {
  resetsAt: string;
}

export function EmptyDay({ resetsAt }: EmptyDayProps) {
  const openGames = useTaskNavigation().playMinutes;
  const resetTime = useServerClock(nowMs => formatDeadline(resetsAt, nowMs));
  return (
    <EmptyState
      artwork="gift"
      title="No tasks today"
      message={`Check back ${resetTime}. Until then, games and mining still earn XP.`}
      action={{ label: 'Play a game', onPress: openGames }}
    />
  );
}
