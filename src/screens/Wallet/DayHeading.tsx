import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { Typography } from '../../components/Text/Typography';
import { useServerClock } from '../../hooks/useServerClock';
import { formatDate } from '../../utils/formatTimes';

const DAY_NAMES_BY_AGE = ['Today', 'Yesterday'];

interface DayHeadingProps {
  timestamp: string;
}

export function DayHeading({ timestamp }: DayHeadingProps) {
  const ageDays = useServerClock(nowMs => differenceInCalendarDays(nowMs, timestamp));
  return (
    <Typography role="heading" variant="figure" color="contentMuted" className="pt-1">
      {DAY_NAMES_BY_AGE[ageDays] ?? formatDate(timestamp)}
    </Typography>
  );
}
