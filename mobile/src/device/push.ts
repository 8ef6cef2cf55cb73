import type { NotificationAccess } from './notifications';
import type { Subscribe } from './subscription';

/** `unreachable` may pass by itself; `unavailable` is a build or a phone that has no push. */
export type PushToken =
  { token: string } | { token: null; reason: 'refused' | 'unreachable' | 'unavailable' };

export interface ReceivedPush {
  id: string;
  /** As it came from outside: parse it before use. */
  data: unknown;
}

export interface Push extends NotificationAccess {
  /** Never asks for permission, and never rejects. It needs the network, so don't wait on it. */
  token: () => Promise<PushToken>;
  /** The system replaced the token: call `token` again. */
  onTokenChange: Subscribe<void>;
  onReceived: Subscribe<ReceivedPush>;
  /** A tap made while nobody listened, such as the one that launched the app, arrives once. */
  onTapped: Subscribe<ReceivedPush>;
  displayed: () => Promise<ReceivedPush[]>;
  dismiss: (id: string) => Promise<void>;
  dismissAll: () => Promise<void>;
}
