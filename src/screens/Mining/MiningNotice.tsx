import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';

import { Notice } from '../../components/Feedback/Notice';
import { useHome } from '../../hooks/useHome';
import { useHasPassed } from '../../hooks/useServerClock';
import { useStoreSelector } from '../../hooks/useStore';
import { selectScheduledReminders } from '../../store/slices/notificationSlice';

const EXPLANATION =
  'Mining is a timer that keeps going when you close the app. It involves no cryptocurrency.';

export function MiningNotice() {
  const reminders = useStoreSelector(selectScheduledReminders);
  const hasRunEnded = useHasPassed(useHome().mining.run?.endsAt);
  const isReminderPending = !hasRunEnded && reminders.some(({ kind }) => kind === 'miningDone');
  return isReminderPending ? (
    <Notice icon={BellRing} message={`We'll remind you when it's done. ${EXPLANATION}`} />
  ) : (
    <Notice icon={Timer} message={EXPLANATION} />
  );
}
