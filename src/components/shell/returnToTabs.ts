import { router } from 'expo-router';

export type TabPath = '/' | '/services' | '/queue' | '/settings';

/** Closes the screens above the tabs first: navigating past them would mount a second tab tree. */
export function returnToTabs(path: TabPath): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
