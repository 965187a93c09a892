import X from 'lucide-react-native/icons/x';

import { IconButton } from '../../components/Button/IconButton';
import { Notice } from '../../components/Feedback/Notice';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { discardSession } from '../../store/gameSessionQueue';
import { isRejectedSession, selectQueuedSessions } from '../../store/slices/gameSessionQueueSlice';
import { describeRejection } from './sessionTexts';

/** Each session that will never pay stays on screen, with the reason, until it is dismissed. */
export function RejectedSessions() {
  const dispatch = useStoreDispatch();
  const sessions = useStoreSelector(selectQueuedSessions).filter(isRejectedSession);
  return sessions.map(session => (
    <Notice
      key={session.gameSessionId}
      tone="danger"
      message={describeRejection(session)}
      action={
        <IconButton
          icon={X}
          label={`Dismiss the notice about ${session.gameTitle}`}
          onPress={() => dispatch(discardSession(session))}
        />
      }
    />
  ));
}
