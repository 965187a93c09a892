import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserX from 'lucide-react-native/icons/user-x';

import { Notice } from '../../components/Feedback/Notice';
import type { PlayerDetail } from '../../store/api/generatedApi';
import { formatDate } from '../../utils/formatTimes';

interface StatusNoticeProps {
  player: PlayerDetail;
}

/** Renders nothing for an active account. */
export function StatusNotice({ player }: StatusNoticeProps) {
  const { status, suspensionReason, erasesAt } = player;

  if (status === 'suspended') {
    return <Notice tone="danger" icon={ShieldAlert} message={`Suspended: ${suspensionReason}`} />;
  }
  if (erasesAt !== null) {
    const message = `They deleted their account. Their personal details will be erased on ${formatDate(erasesAt)}.`;
    return <Notice icon={UserX} message={message} />;
  }
  if (status === 'erased') {
    return <Notice icon={UserX} message="This account's personal details have been erased." />;
  }
  return null;
}
