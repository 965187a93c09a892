import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTransition } from 'react';

import { LinkButton } from '../../components/Button/LinkButton';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import { useServerTimeGetter } from '../../hooks/useServerClock';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useToasts } from '../../hooks/useToasts';
import { sendWaitingSessions } from '../../store/gameSessionQueue';
import { selectIsOnline } from '../../store/slices/connectivitySlice';
import { selectWaitingSessions } from '../../store/slices/gameSessionQueueSlice';
import { formatDeadline, formatDuration } from '../../utils/formatTimes';

/** The sessions that did not reach the server at the first attempt. */
export function WaitingSessions() {
  const dispatch = useStoreDispatch();
  const sessions = useStoreSelector(selectWaitingSessions).filter(session => session.failure);
  const isOnline = useStoreSelector(selectIsOnline);
  const getServerTime = useServerTimeGetter();
  const { announceFailure } = useToasts();
  const [isSending, startSending] = useTransition();

  async function sendSessions(): Promise<void> {
    const failure = await dispatch(sendWaitingSessions());
    if (failure) {
      announceFailure(failure);
    }
  }

  if (sessions.length === 0) {
    return null;
  }
  return (
    <Card tone="reward" className="px-4 pb-2 pt-3">
      <SectionHeader
        title="Waiting to be sent"
        trailing={
          isOnline && (
            <LinkButton
              label={isSending ? 'Sending…' : 'Send now'}
              isDisabled={isSending}
              onPress={() => startSending(sendSessions)}
            />
          )
        }
      />
      {sessions.map(({ gameSessionId, gameTitle, playedSeconds, expiresAt }) => (
        <ListRow
          key={gameSessionId}
          leading={<IconTile icon={CloudUpload} color="xp" />}
          title={`${gameTitle} · ${formatDuration(playedSeconds)}`}
          subtitle={`We'll retry until ${formatDeadline(expiresAt, getServerTime())}`}
        />
      ))}
    </Card>
  );
}
