import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { planReminders, scheduleReminders } from '../store/notifications/reminders';
import { selectDisabledKinds, selectPermission } from '../store/slices/notificationSlice';
import { selectClockOffset } from '../store/slices/serverClockSlice';
import { useHome } from './useHome';
import { useStoreDispatch, useStoreSelector } from './useStore';

/** Keeps the phone's reminders consistent with Home, the toggles and the system's permission. */
export function useReminderScheduling(): void {
  const dispatch = useStoreDispatch();
  const { user, mining, streak, enteredDraws } = useHome();
  const permission = useStoreSelector(selectPermission);
  const disabledKinds = useStoreSelector(selectDisabledKinds);
  // Rounded, because network latency changes the offset slightly with every response.
  const clockOffsetMinutes = useStoreSelector(state =>
    Math.round(selectClockOffset(state) / millisecondsInMinute),
  );

  useEffect(() => {
    if (permission !== null) {
      const isAllowed = permission === 'granted' && user.status === 'active';
      const reminders = isAllowed ? planReminders({ mining, streak, enteredDraws }) : [];
      dispatch(scheduleReminders(reminders.filter(({ kind }) => !disabledKinds.includes(kind))));
    }
  }, [
    dispatch,
    permission,
    disabledKinds,
    user.status,
    mining,
    streak,
    enteredDraws,
    clockOffsetMinutes,
  ]);
}
