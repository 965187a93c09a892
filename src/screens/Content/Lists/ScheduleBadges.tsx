import { Badge, type BadgeTone } from '../../../components/Feedback/Badge';
import { Typography } from '../../../components/Text/Typography';
import type { ScheduleStatus } from '../../../store/api/generatedApi';
import type { ScheduledRecord } from './scheduleActions';

const STATUS_BADGES: Partial<Record<ScheduleStatus, { label: string; tone: BadgeTone }>> = {
  live: { label: 'Live', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

interface ScheduleBadgesProps {
  record: ScheduledRecord;
  timing: string;
}

export function ScheduleBadges({ record: { status, series }, timing }: ScheduleBadgesProps) {
  const statusBadge = STATUS_BADGES[status];
  return (
    <>
      {statusBadge && <Badge tone={statusBadge.tone}>{statusBadge.label}</Badge>}
      {series && <Badge tone="brand">{series.frequency === 'daily' ? 'Daily' : 'Weekly'}</Badge>}
      <Typography variant="caption" color="contentMuted" className="px-0.5">
        {timing}
      </Typography>
    </>
  );
}
