import { secondsInDay, secondsInHour, secondsInWeek } from 'date-fns/constants';

import { formatDuration } from '../../../src/utils/formatTimes';
import type { DevControls } from '../devControls';
import { usePolledResource } from './usePolledResource';

const STEP_SECONDS = [600, secondsInHour, 8 * secondsInHour, secondsInDay, secondsInWeek];

interface ClockSectionProps {
  controls: DevControls;
}

export function ClockSection({ controls }: ClockSectionProps) {
  const clock = usePolledResource<{ serverTime: string }>('/dev/clock');
  return (
    <section>
      <h2>Clock</h2>
      <p>{clock ? new Date(clock.serverTime).toUTCString() : 'The server is not answering.'}</p>
      {STEP_SECONDS.map(seconds => (
        <button key={seconds} onClick={() => controls.advanceClocks(seconds)}>
          +{formatDuration(seconds)}
        </button>
      ))}
    </section>
  );
}
