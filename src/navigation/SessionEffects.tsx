import { useDailyRefetch } from '../hooks/useDailyRefetch';
import { useGameSessionDelivery } from '../hooks/useGameSessionDelivery';
import { useLivePrizes } from '../hooks/useLivePrizes';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useMessageDelivery } from '../hooks/useMessageDelivery';
import { useReminderScheduling } from '../hooks/useReminderScheduling';
import { useAutomaticStreakClaim } from '../hooks/useStreakClaim';
import { useTappedMessageNavigation } from './useTappedMessageNavigation';

/** The work that runs for a signed-in user, whichever screen is open. */
export function SessionEffects() {
  useLiveUpdates();
  useDailyRefetch();
  useLivePrizes();
  useMessageDelivery();
  useTappedMessageNavigation();
  useReminderScheduling();
  useGameSessionDelivery();
  useAutomaticStreakClaim();
  return null;
}
