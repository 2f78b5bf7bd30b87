import type { Unsubscribe } from './unsubscribe';

/** iOS's inactive state counts as background, because the app can be killed from it. */
export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
