import { Badge } from '../../components/Feedback/Badge';
import { Notice } from '../../components/Feedback/Notice';
import { useServerClock } from '../../hooks/useServerClock';
import { formatAge, getElapsedSeconds } from '../../utils/formatTimes';

/** The server recomputes the totals, and the screen refetches them, once a minute each. */
const STALE_AGE_SECONDS = 300;

interface TotalsAgeProps {
  refreshedAt: string | null;
}

export function TotalsAge({ refreshedAt }: TotalsAgeProps) {
  const ageSeconds = useServerClock(nowMs =>
    refreshedAt === null ? 0 : getElapsedSeconds(refreshedAt, nowMs),
  );

  if (refreshedAt === null) {
    return (
      <Notice message="Totals haven't been counted yet. They should appear within a minute." />
    );
  }
  if (ageSeconds >= STALE_AGE_SECONDS) {
    return (
      <Notice
        tone="danger"
        message={`Out of date: totals were counted ${formatAge(ageSeconds)}.`}
      />
    );
  }
  return <Badge tone="live">Totals updated {formatAge(ageSeconds)}</Badge>;
}
