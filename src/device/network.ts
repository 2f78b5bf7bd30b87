import type { Unsubscribe } from './unsubscribe';

/**
 * On a phone, a response body never settles when the connection drops after the headers, and an
 * abort rejects with a generic error. So the caller races the body against its own deadline.
 */
export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** The system's view of the connection. It is a hint: only a request proves reachability. */
export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** `listener` can receive the same value twice, as on a change from Wi-Fi to mobile data. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
