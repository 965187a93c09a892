import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { Notice } from '../../components/Feedback/Notice';
import { Spinner } from '../../components/Feedback/Spinner';
import { DetailRow } from '../../components/List/DetailRow';
import { useServerTimeGetter } from '../../hooks/useServerClock';
import {
  isRejectedSession,
  type QueuedGameSession,
} from '../../store/slices/gameSessionQueueSlice';
import { formatDeadline, formatDuration } from '../../utils/formatTimes';
import { ResultHeadline } from './ResultHeadline';
import { describeRejection, describeScore } from './sessionTexts';

interface QueuedResultProps {
  session: QueuedGameSession;
}

/** The result of a session that has no receipt: it is being sent, waiting or rejected. */
export function QueuedResult({ session }: QueuedResultProps) {
  const getServerTime = useServerTimeGetter();
  const subtitle = describeScore(session);

  if (session.failure === undefined) {
    return (
      <ResultHeadline artwork="crystal" title="Counting your XP" subtitle={subtitle}>
        <View className="py-10">
          <Spinner />
        </View>
      </ResultHeadline>
    );
  }
  if (isRejectedSession(session)) {
    return (
      <>
        <ResultHeadline artwork="crackedGem" title="Not counted" subtitle={subtitle} />
        <Notice tone="danger" message={describeRejection(session)} />
      </>
    );
  }
  return (
    <>
      <ResultHeadline artwork="offlineCloud" title="Saved for later" subtitle={subtitle} />
      <Card tone="inset" className="px-4 py-2.5">
        <DetailRow label="Time played" value={formatDuration(session.playedSeconds)} />
        <DetailRow label="Send by" value={formatDeadline(session.expiresAt, getServerTime())} />
      </Card>
      <Notice
        tone="inset"
        message="We couldn't send this session yet. We'll keep trying while the app is open, and add your XP once it arrives."
      />
    </>
  );
}
