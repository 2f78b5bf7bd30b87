import { useCallback, useSyncExternalStore } from 'react';
import { findSelectedHome } from '@/auth/session';
import type { FuneralHome } from '@/shared/model/user';
import type { UserRuntime } from '@/startup/userRuntime';

/** Returns null until a user is signed in and has a home whose rule set is cached. */
export function useSelectedHome(userRuntime: UserRuntime | null): FuneralHome | null {
  const subscribe = useCallback(
    (listener: () => void) => {
      const stores = userRuntime ? [userRuntime.session.store, userRuntime.cacheStore] : [];
      const subscriptions = stores.map((store) => store.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [userRuntime],
  );

  return useSyncExternalStore(subscribe, () => {
    const home = userRuntime && findSelectedHome(userRuntime.session.store.getState());
    return home && userRuntime.cacheStore.getState().ruleSets[home.id] ? home : null;
  });
}
