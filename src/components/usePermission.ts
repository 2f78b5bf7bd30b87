import { useCallback, useEffect, useState } from 'react';
import type { Permission, PermissionState, PermissionStatus } from '@/device/permission';
import { useDependencies } from '@/startup/runtimeHooks';

export interface PermissionControl {
  state: PermissionState;
  requestPermission: () => Promise<void>;
}

/** Reads `permission` on mount and on each foreground: the user can change it in the settings. */
export function usePermission(permission: Permission): PermissionControl {
  const { lifecycle, crashReporter } = useDependencies();
  const [state, setState] = useState<PermissionState>('checking');

  const applyStatus = useCallback(
    (status: Promise<PermissionStatus>) =>
      status.then(setState, (error: unknown) => {
        crashReporter.reportError(error, 'readPermission');
        setState('blocked');
      }),
    [crashReporter],
  );

  useEffect(() => {
    void applyStatus(permission.getStatus());
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) void applyStatus(permission.getStatus());
    });
  }, [applyStatus, lifecycle, permission]);

  const requestPermission = useCallback(
    () => applyStatus(permission.request()),
    [applyStatus, permission],
  );
  return { state, requestPermission };
}
