import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { getDatabaseName } from '@/auth/userDatabases';
import type { PermissionStatus } from '@/device/permission';
import { useDependencies, useSession } from '@/startup/runtimeHooks';
import { type AsyncValue, useAsyncValue } from '../useAsyncValue';

interface DeviceStatus {
  storageBytes: number;
  notificationStatus: PermissionStatus;
}

/** Reads again when the screen gains focus, and when the user returns from the system settings. */
export function useDeviceStatus(): AsyncValue<DeviceStatus> {
  const { sqlDriver, notifier, lifecycle } = useDependencies();
  const userId = useSession().user.id;
  const status = useAsyncValue(
    useCallback(
      async () => ({
        storageBytes: await sqlDriver.getDatabaseSizeBytes(getDatabaseName(userId)),
        notificationStatus: await notifier.permission.getStatus(),
      }),
      [sqlDriver, notifier, userId],
    ),
  );
  const { reload } = status;

  useFocusEffect(
    useCallback(() => {
      reload();
      return lifecycle.subscribe(reload);
    }, [lifecycle, reload]),
  );

  return status;
}
