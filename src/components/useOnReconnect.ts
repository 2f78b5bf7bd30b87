import { useEffect } from 'react';
import { useRuntime } from '@/startup/runtimeHooks';

/** Calls `listener`, unless it is null, each time the connection returns. */
export function useOnReconnect(listener: (() => unknown) | null): void {
  const { connectionStore } = useRuntime();
  useEffect(
    () =>
      connectionStore.subscribe((connection, previousConnection) => {
        if (connection.isOnline && !previousConnection.isOnline) listener?.();
      }),
    [connectionStore, listener],
  );
}
