import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';

import { Notice } from '../../components/Feedback/Notice';
import { useStoreSelector } from '../../hooks/useStore';
import { selectScheduledReminders } from '../../store/slices/notificationSlice';

const EXPLANATION =
  'Mining is a timer that keeps going when you close the app. It involves no cryptocurrency.';

export function MiningNotice() {
  const reminders = useStoreSelector(selectScheduledReminders);
  return reminders.some(({ kind }) => kind === 'miningDone') ? (
    <Notice icon={BellRing} message={`We'll remind you when it's done. ${EXPLANATION}`} />
  ) : (
    <Notice icon={Timer} message={EXPLANATION} />
  );
}
