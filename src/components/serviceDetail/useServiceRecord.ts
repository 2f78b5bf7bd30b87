import { useCallback, useEffect } from 'react';
import type { ServiceRecord } from '@/db/serviceRecord';
import { useUserRuntime } from '@/startup/runtimeHooks';
import { useAsyncValue } from '../useAsyncValue';

/** Returns this device's record of an office service, kept up to date, or null when it has none. */
export function useServiceRecord(remoteId: string): ServiceRecord | null {
  const { services } = useUserRuntime();
  const { value, reloadValue } = useAsyncValue(
    useCallback(() => services.findByRemoteId(remoteId), [services, remoteId]),
  );
  useEffect(() => services.subscribe(reloadValue), [services, reloadValue]);
  return value ?? null;
}
