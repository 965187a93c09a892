import { addMinutes } from 'date-fns/addMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';

import type { PushMessage, Reminder } from '../../services/notificationCenter';
import { formatXp } from '../../utils/formatNumbers';
import { formatDeadline } from '../../utils/formatTimes';
import type { EnteredDraw, Home, MiningRun, Streak } from '../api/generatedApi';
import type { StoreThunk } from '../rootReducer';
import { setScheduledReminders } from '../slices/notificationSlice';
import { selectClockOffset } from '../slices/serverClockSlice';
import type { MessageKind } from './messageKinds';

export const STREAK_REMINDER_HOUR = 20;
const STREAK_FALLBACK_LEAD_HOURS = 2;
/** The server picks a winner within this time of a draw's closing. */
const DRAW_RESULT_DELAY_MINUTES = 5;

interface PlannedReminder extends PushMessage {
  kind: MessageKind;
  /** On the server's clock. */
  dueAt: Date;
}

function planMiningReminder(run: MiningRun): PlannedReminder {
  return {
    id: `miningDone:${run.id}`,
    kind: 'miningDone',
    title: 'Mining is done',
    body: 'Claim your XP and start the next run.',
    refId: null,
    dueAt: new Date(run.endsAt),
  };
}

function planDrawReminder(draw: EnteredDraw): PlannedReminder {
  return {
    id: `drawResult:${draw.id}`,
    kind: 'drawResult',
    title: 'The draw result is in',
    body: `See who won ${draw.prizeTitle}.`,
    refId: draw.id,
    dueAt: addMinutes(draw.closesAt, DRAW_RESULT_DELAY_MINUTES),
  };
}

export function planStreakReminder(streak: Streak): PlannedReminder {
  const opensAt = new Date(streak.nextClaimOpensAt);
  const closesAt = new Date(streak.nextClaimClosesAt);
  // Around a DST change, a UTC day can contain the local hour twice (the later is used) or never.
  const dueAt =
    [closesAt, opensAt]
      .map(time => setHours(startOfDay(time), STREAK_REMINDER_HOUR))
      .find(time => opensAt <= time && time < closesAt) ??
    subHours(closesAt, STREAK_FALLBACK_LEAD_HOURS);
  const deadline = formatDeadline(streak.nextClaimClosesAt, dueAt.getTime());
  return {
    id: `streakAtRisk:${streak.nextClaimOpensAt}`,
    kind: 'streakAtRisk',
    title: `Keep your ${streak.day}-day streak`,
    body: `Open Playlode by ${deadline} to collect ${formatXp(streak.nextBonusXp)}.`,
    refId: null,
    dueAt,
  };
}

export function planReminders({
  mining,
  streak,
  enteredDraws,
}: Pick<Home, 'mining' | 'streak' | 'enteredDraws'>): PlannedReminder[] {
  return [
    ...(mining.run ? [planMiningReminder(mining.run)] : []),
    ...(streak.day > 0 ? [planStreakReminder(streak)] : []),
    ...enteredDraws.map(planDrawReminder),
  ];
}

/** Replaces the phone's reminders with those of `plannedReminders` that are still to come. */
export function scheduleReminders(plannedReminders: PlannedReminder[]): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { clock, pushGateway }) => {
    const offsetMs = selectClockOffset(getState());
    const reminders: Reminder[] = plannedReminders
      .map(({ dueAt, ...message }) => ({ ...message, triggerEpochMs: dueAt.getTime() - offsetMs }))
      .filter(({ triggerEpochMs }) => triggerEpochMs > clock.getEpochMs());
    await pushGateway.replaceReminders(reminders);
    dispatch(setScheduledReminders(reminders));
  };
}
