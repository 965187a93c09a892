import { useEffect, useState } from 'react';

import type { PermissionState, PushMessage } from '../../../src/services/notificationCenter';
import { formatWeekdayTime } from '../../../src/utils/formatTimes';

const PERMISSION_STATES: PermissionState[] = ['undetermined', 'granted', 'denied'];
const POLL_INTERVAL_MS = 250;

interface NotificationSectionProps {
  phoneWindow: Window;
}

export function NotificationSection({ phoneWindow }: NotificationSectionProps) {
  // Kept from the first render, because the window has no controls while the phone reloads.
  const [controls] = useState(phoneWindow.devControls);
  const center = controls.phone.notificationCenter;
  const [{ permission, scheduledReminders, displayedMessages }, setState] = useState(
    center.getState,
  );

  useEffect(() => {
    const intervalId = setInterval(() => setState(center.getState()), POLL_INTERVAL_MS);
    const stopPolling = () => clearInterval(intervalId);
    phoneWindow.addEventListener('pagehide', stopPolling);
    return stopPolling;
  }, [center, phoneWindow]);

  function launchFromMessage(message: PushMessage): void {
    center.setLaunchMessage(message);
    phoneWindow.location.reload();
  }

  return (
    <section>
      <h2>Notifications</h2>
      <label>
        Permission{' '}
        <select
          value={permission}
          onChange={event =>
            controls.setNotificationPermission(event.target.value as PermissionState)
          }
        >
          {PERMISSION_STATES.map(state => (
            <option key={state}>{state}</option>
          ))}
        </select>
      </label>
      {scheduledReminders.length === 0 && <p>No reminder is scheduled.</p>}
      {scheduledReminders.map(reminder => (
        <div key={reminder.id} role="group" aria-label={reminder.title}>
          <button onClick={() => center.emitReminder(reminder)}>Emit now</button>
          {formatWeekdayTime(reminder.triggerEpochMs)}: {reminder.title}
        </div>
      ))}
      {displayedMessages.map(message => (
        <fieldset key={message.id}>
          <legend>{message.title}</legend>
          <p>{message.body}</p>
          <button onClick={() => center.tapMessage(message)}>Tap</button>
          <button onClick={() => launchFromMessage(message)}>Tap with the app closed</button>
        </fieldset>
      ))}
    </section>
  );
}
