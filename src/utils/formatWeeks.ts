import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';

/** `4–10 Jan` or `28 Dec–3 Jan`, in any time zone. */
export function formatWeekRange(weekStart: string): string {
  const firstDay = parseISO(weekStart);
  const lastDay = addDays(firstDay, 6);
  const firstDayPattern = isSameMonth(firstDay, lastDay) ? 'd' : 'd MMM';
  return `${format(firstDay, firstDayPattern)}–${format(lastDay, 'd MMM')}`;
}
