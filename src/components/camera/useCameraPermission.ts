import { useEffect, useState } from 'react';
import type { PermissionState } from '@/device/permission';
import { useDependencies } from '@/startup/runtimeHooks';
import { usePermission } from '../usePermission';

/** On Android, a camera that mounts while the permission prompt is closing stays black. */
const GRANT_DELAY_MS = 500;

/** Asks for the camera once. After a fresh grant, the state is `checking` for a moment more. */
export function useCameraPermission(): { state: PermissionState; request: () => Promise<void> } {
  const { camera, clock } = useDependencies();
  const { state, request } = usePermission(camera.permission);
  const [isGrantPending, setIsGrantPending] = useState(false);
  if (!isGrantPending && (state === 'askable' || state === 'blocked')) setIsGrantPending(true);

  useEffect(() => {
    if (state === 'askable') void request();
  }, [state, request]);

  useEffect(() => {
    if (state !== 'granted' || !isGrantPending) return undefined;
    return clock.startTimer(() => setIsGrantPending(false), GRANT_DELAY_MS);
  }, [state, isGrantPending, clock]);

  return { state: state === 'granted' && isGrantPending ? 'checking' : state, request };
}
