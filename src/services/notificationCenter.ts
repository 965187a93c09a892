export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface PushMessage {
  id: string;
  kind: string;
  title: string;
  body: string;
  refId: string | null;
}

/** A message that the phone shows by itself. It is not in the server's inbox. */
export interface Reminder extends PushMessage {
  /** On the phone's clock. */
  triggerEpochMs: number;
}

export type MessageHandler = (message: PushMessage) => void;

/** The operating system's notifications. */
export interface NotificationCenter {
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  displayMessage(message: PushMessage): Promise<void>;
  /** Cancels the scheduled reminders, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Cancels the scheduled reminders and removes the displayed notifications. */
  cancelNotifications(): Promise<void>;
  setTapHandler(handler: MessageHandler): void;
  /** The message whose tap launched the app, where the tap handler may not have received it. */
  getLaunchMessage(): Promise<PushMessage | null>;
}

export function isReminder(message: PushMessage): message is Reminder {
  return 'triggerEpochMs' in message;
}
