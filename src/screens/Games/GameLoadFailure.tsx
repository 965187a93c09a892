import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScrollContent } from '../../components/Layout/ScrollContent';

interface GameLoadFailureProps {
  playedSeconds: number;
  onRetry(): void;
}

export function GameLoadFailure({ playedSeconds, onRetry }: GameLoadFailureProps) {
  const savedTimeNote = playedSeconds > 0 ? " The time you've played so far is saved." : '';
  return (
    <ScrollContent>
      <EmptyState
        artwork="crackedGem"
        title="The game didn't load"
        message={`Check your connection and try again.${savedTimeNote}`}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollContent>
  );
}
