import { selectIsOnline } from '../store/slices/connectivitySlice';
import { useAccount } from './useHome';
import { useStoreSelector } from './useStore';

export const OFFLINE_LOCK_REASON = "Available when you're back online.";

interface ActionLockOptions {
  /** For grabbing, entering, joining and redeeming, which operators may not do. */
  isPlayersOnly?: boolean;
}

/** Returns why earning, claiming and redeeming are disabled, in the player's words, or null. */
export function useActionLock({ isPlayersOnly = false }: ActionLockOptions = {}): string | null {
  const isOnline = useStoreSelector(selectIsOnline);
  const { role, status } = useAccount();
  if (status === 'suspended') {
    return 'Not available while your account is suspended.';
  }
  if (isPlayersOnly && role === 'operator') {
    return 'Not available to operators.';
  }
  return isOnline ? null : OFFLINE_LOCK_REASON;
}
