import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMinute } from 'date-fns/startOfMinute';

import { formatClockTime, formatDateTime } from '../../utils/formatTimes';
import type { ScheduledFormParams } from './contentStack';

export interface TimeWindow {
  opensAt: string;
  closesAt: string;
}

export function getDurationMs({ opensAt, closesAt }: TimeWindow): number {
  return Date.parse(closesAt) - Date.parse(opensAt);
}

export function createWindow(opensAtMs: number, durationMs: number): TimeWindow {
  return {
    opensAt: new Date(opensAtMs).toISOString(),
    closesAt: new Date(opensAtMs + durationMs).toISOString(),
  };
}

/** New content opens now, and a duplicate lasts as long as its original. */
export function getInitialWindow(
  params: ScheduledFormParams<TimeWindow>,
  nowMs: number,
  defaultDurationMs: number,
): TimeWindow {
  if (params.mode !== 'create') {
    return { opensAt: params.record.opensAt, closesAt: params.record.closesAt };
  }
  const durationMs = params.record ? getDurationMs(params.record) : defaultDurationMs;
  return createWindow(startOfMinute(nowMs).getTime(), durationMs);
}

/** The API's form of the calendar day that `date` shows in the phone's time zone. */
export function serializeDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function serializeWeek(date: Date): string {
  return serializeDay(startOfISOWeek(date));
}

export function getUtcDay(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** `Wed 6 Jan`. */
export function formatDay(dayOrTimestamp: string): string {
  return format(parseISO(dayOrTimestamp), 'EEE d MMM');
}

/** `6 Jan, 16:00–00:00` or, from a whole day, `6 Jan, 16:00 – 8 Jan, 18:00`. */
export function formatWindow({ opensAt, closesAt }: TimeWindow): string {
  return parseISO(closesAt) < addDays(opensAt, 1)
    ? `${formatDateTime(opensAt)}–${formatClockTime(closesAt)}`
    : `${formatDateTime(opensAt)} – ${formatDateTime(closesAt)}`;
}
