import type { PushMessage } from '../../services/notificationCenter';
import type { NotificationKind } from '../api/generatedApi';

/** The server's kinds, and those that exist only as reminders. */
export type MessageKind = NotificationKind | 'miningDone' | 'streakAtRisk';

/** Returns undefined for a kind that the server added after this version of the app. */
export function getKindEntry<Entry>(
  entries: Partial<Record<MessageKind, Entry>>,
  message: PushMessage,
): Entry | undefined {
  return entries[message.kind as MessageKind];
}
