import { millisecondsInMinute } from 'date-fns/constants';
import type { CancelTimer } from '@/device/clock';
import type { Unsubscribe } from '@/device/unsubscribe';
import type { Runtime } from './createRuntime';

/** The system skips the background task while the app is open, so a timer takes its place. */
const SYNC_INTERVAL_MS = 15 * millisecondsInMinute;

/** Syncs now, and then on sign-in, on reconnect, on foreground and at an interval. */
export function startSyncTriggers(runtime: Runtime): Unsubscribe {
  const { connectionStore, accounts } = runtime;
  const { clock, lifecycle, network } = runtime.dependencies;
  let cancelTimer: CancelTimer | undefined;

  function triggerSync(options?: { skipBackoff: boolean }): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(() => triggerSync(), SYNC_INTERVAL_MS);
    void runtime.runSync(options);
  }

  const subscriptions = [
    accounts.store.subscribe((account, previousAccount) => {
      if (previousAccount.status === 'signed_out' && account.status === 'signed_in') {
        triggerSync({ skipBackoff: true });
      }
    }),
    network.subscribe((isOnline) => {
      connectionStore.setState({ isOnline });
      const account = accounts.store.getState();
      // A socket of the previous network can stall without an error.
      if (account.status === 'signed_in') account.userRuntime.worker.abortUpload();
      if (isOnline) triggerSync({ skipBackoff: true });
    }),
    lifecycle.subscribe((isForeground) => {
      if (!isForeground) return;
      // The user may have corrected the clock, and a suspended app misses a reconnect.
      connectionStore.setState({ clockOffsetMs: null });
      triggerSync({ skipBackoff: !connectionStore.getState().isOnline });
    }),
  ];
  triggerSync();

  return () => {
    cancelTimer?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
