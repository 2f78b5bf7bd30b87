import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import {
  useCurrentHome,
  useDependencies,
  useIsOnline,
  useUserRuntime,
} from '@/startup/runtimeHooks';
import { createServiceListStore, type ServiceListState } from '@/stores/serviceListStore';
import { useSendQueue } from '../queue/useSendQueue';

/** Returns the current home's list. A change of home resets its search and filter. */
export function useServiceList(): ServiceListState {
  const { clock, crashReporter } = useDependencies();
  const { api, database, serviceList: repository } = useUserRuntime();
  const homeId = useCurrentHome().id;
  const isOnline = useIsOnline();
  const store = useMemo(
    () => createServiceListStore({ homeId, api, repository, clock, crashReporter }),
    [homeId, api, repository, clock, crashReporter],
  );
  const list = useStore(store);
  const { reloadRows, refreshOffice } = list;

  // Only while the list is visible: under an open wizard, each autosave would reload it.
  useFocusEffect(
    useCallback(() => {
      const subscriptions = (['services', 'cache'] as const).map((topic) =>
        database.subscribe(topic, () => void reloadRows()),
      );
      void reloadRows();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [database, reloadRows]),
  );

  // A status changes rarely, and must be current in the first frame after the wizard closes.
  const unsentStatuses = useSendQueue(({ services, drafts }) =>
    [...services, ...drafts].map(({ status }) => status).join(),
  );
  useEffect(() => void reloadRows(), [unsentStatuses, reloadRows]);

  useEffect(() => {
    if (isOnline) void refreshOffice();
  }, [isOnline, refreshOffice]);

  return list;
}
