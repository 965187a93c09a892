import { getFailureMessage } from '../../store/api/failureMessages';
import type { QueuedGameSession } from '../../store/slices/gameSessionQueueSlice';
import { formatInteger } from '../../utils/formatNumbers';
import { formatDuration } from '../../utils/formatTimes';

/** `Gem Merge · score 4,096`, or the title alone for a game that posted no score. */
export function describeScore({ gameTitle, score }: { gameTitle: string; score: number }): string {
  return score > 0 ? `${gameTitle} · score ${formatInteger(score)}` : gameTitle;
}

export function describeRejection(session: Required<QueuedGameSession>): string {
  const subject = `Your ${formatDuration(session.playedSeconds)} of ${session.gameTitle}`;
  return session.failure.code === 'game_session_expired'
    ? `${subject} expired before it could be sent.`
    : `${subject} couldn't be counted. ${getFailureMessage(session.failure)}`;
}
