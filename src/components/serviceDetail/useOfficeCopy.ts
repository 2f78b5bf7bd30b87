import { useCallback, useEffect, useRef } from 'react';
import type { OfficeCopyResult } from '@/cache/officeCopies';
import type { DisplayStatus } from '@/shared/model/status';
import { useCurrentHome, useUserRuntime } from '@/startup/runtimeHooks';
import { type AsyncValue, useAsyncValue } from '../useAsyncValue';
import { useOnReconnect } from '../useOnReconnect';

/** Opens the office copy, and again whenever a newer one has become available. */
export function useOfficeCopy(
  remoteId: string,
  status: DisplayStatus,
): AsyncValue<OfficeCopyResult> {
  const { officeCopies } = useUserRuntime();
  const homeId = useCurrentHome().id;
  const officeCopy = useAsyncValue(
    useCallback(() => officeCopies.openCopy(homeId, remoteId), [officeCopies, homeId, remoteId]),
  );
  const { value: result, reloadValue } = officeCopy;

  const isStale = result?.kind === 'offline' || (result?.kind === 'available' && result.isCached);
  useOnReconnect(isStale ? reloadValue : null);

  // The office has just accepted this device's edit, so the copy on screen is its old version.
  const wasQueuedRef = useRef(false);
  useEffect(() => {
    if (status === 'sent' && wasQueuedRef.current) void reloadValue();
    wasQueuedRef.current = status === 'to_send' || status === 'sending';
  }, [status, reloadValue]);

  return officeCopy;
}
