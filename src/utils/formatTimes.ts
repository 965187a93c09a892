/** Timestamps are ISO strings from the API, shown in the phone's time zone. */
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

function splitDuration(
  totalSeconds: number,
): Record<'days' | 'hours' | 'minutes' | 'seconds', number> {
  return {
    days: Math.floor(totalSeconds / secondsInDay),
    hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: Math.floor(totalSeconds % secondsInMinute),
  };
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function getRemainingSeconds(deadline: string, nowMs: number): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - nowMs) / 1000));
}

export function getElapsedSeconds(timestamp: string, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - Date.parse(timestamp)) / 1000));
}

/** `2 d 4 h`, `8:00:00` or `12:08`. */
export function formatCountdown(totalSeconds: number): string {
  const { days, hours, minutes, seconds } = splitDuration(totalSeconds);
  if (days > 0) {
    return formatDuration(totalSeconds);
  }
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
}

/** The largest unit and the one below it: `2 d 4 h`, `8 h`, `4 min 12 s`. */
export function formatDuration(totalSeconds: number, maxUnitCount = 2): string {
  const { days, hours, minutes, seconds } = splitDuration(totalSeconds);
  const parts = [
    { value: days, unit: 'd' },
    { value: hours, unit: 'h' },
    { value: minutes, unit: 'min' },
    { value: seconds, unit: 's' },
  ];
  const firstIndex = parts.findIndex(({ value }) => value > 0);
  if (firstIndex === -1) {
    return '0 s';
  }
  return parts
    .slice(firstIndex, firstIndex + maxUnitCount)
    .filter(({ value }) => value > 0)
    .map(({ value, unit }) => `${value} ${unit}`)
    .join(' ');
}

/** `just now` or `12 min ago`. */
export function formatAge(ageSeconds: number): string {
  return ageSeconds < secondsInMinute ? 'just now' : `${formatDuration(ageSeconds, 1)} ago`;
}

/** `18:02`. */
export function formatClockTime(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

/** `6 Jan 2027`. */
export function formatDate(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy');
}

/** `6 Jan, 18:02`. */
export function formatDateTime(timestamp: string): string {
  return format(timestamp, 'd MMM, HH:mm');
}

/** `6 Jan 2027, 18:02`. */
export function formatFullDateTime(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

/** `today at 16:00`, `tomorrow at 00:55` or `Fri 8 Jan at 16:00`. */
export function formatDeadline(timestamp: string, nowMs: number): string {
  const dayName =
    RELATIVE_DAY_NAMES[differenceInCalendarDays(timestamp, nowMs)] ??
    format(timestamp, 'EEE d MMM');
  return `${dayName} at ${formatClockTime(timestamp)}`;
}

/** `Tue 16:00`. */
export function formatWeekdayTime(epochMs: number): string {
  return format(epochMs, 'EEE HH:mm');
}
