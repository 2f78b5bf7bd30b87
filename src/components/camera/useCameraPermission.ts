import { useEffect, useState } from 'react';
import { useDependencies } from '@/startup/runtimeHooks';
import { type PermissionControl, usePermission } from '../usePermission';

/** On Android, a camera that mounts while the permission prompt is closing stays black. */
const GRANT_DELAY_MS = 500;

/** Asks for the camera once. After a fresh grant, the state is `checking` for a moment more. */
export function useCameraPermission(): PermissionControl {
  const { camera, clock } = useDependencies();
  const { state, requestPermission } = usePermission(camera.permission);
  const [isGrantPending, setIsGrantPending] = useState(false);
  if (!isGrantPending && (state === 'askable' || state === 'blocked')) setIsGrantPending(true);

  useEffect(() => {
    if (state === 'askable') void requestPermission();
  }, [state, requestPermission]);

  useEffect(() => {
    if (state !== 'granted' || !isGrantPending) return undefined;
    return clock.startTimer(() => setIsGrantPending(false), GRANT_DELAY_MS);
  }, [state, isGrantPending, clock]);

  return { state: state === 'granted' && isGrantPending ? 'checking' : state, requestPermission };
}
