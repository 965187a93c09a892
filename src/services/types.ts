import type { NativeViews } from './nativeViews';
import type { PushGateway } from './pushGateway';

export type Unsubscribe = () => void;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export type RefreshOutcome = 'refreshed' | 'rejected' | 'unavailable';

/** Holds the tokens of the current sign-in in memory and in the TokenStore. */
export interface TokenManager {
  /** Resolves to whether the TokenStore held tokens. */
  loadTokens(): Promise<boolean>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
  getAccessToken(): string | undefined;
  /** Replaces `rejectedToken`. Concurrent callers share one request. */
  refreshAccessToken(rejectedToken: string | undefined): Promise<RefreshOutcome>;
}

export interface LiveSocket {
  connect(): void;
  disconnect(): void;
  /** `Payload` is the generated response type that the server sends with `eventName`. */
  subscribe<Payload>(eventName: string, listener: (payload: Payload) => void): Unsubscribe;
}

export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
}

export interface Clock {
  /** The phone's wall clock, in milliseconds since the Unix epoch. The user can change it. */
  getEpochMs(): number;
  /** Milliseconds since an arbitrary origin; unaffected by changes to the wall clock. */
  getMonotonicMs(): number;
}

export interface Device {
  getDeviceId(): Promise<string>;
  getAppVersion(): string;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface BackButton {
  /** Until unsubscribed, Android Back calls `listener` instead of leaving the screen. */
  interceptPresses(listener: () => void): Unsubscribe;
}

export interface Haptics {
  triggerFeedback(kind: 'selection' | 'success' | 'error'): void;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface ShareSheet {
  /** Resolves to false when the user dismisses the sheet without sharing. */
  shareText(message: string): Promise<boolean>;
}

/** Everything that the app needs from its host. The entry point builds it and hands it to App. */
export interface Services {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  tokenManager: TokenManager;
  liveSocket: LiveSocket;
  pushGateway: PushGateway;
  keyValueStore: KeyValueStore;
  clock: Clock;
  device: Device;
  connectivity: Connectivity;
  backButton: BackButton;
  haptics: Haptics;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  views: NativeViews;
}
