import type { NotificationKind, NotificationTexts } from '@/device/notifier';
import { createFakePermission } from './fakePermission';
import { createListeners } from './listeners';

export function createFakeNotifier() {
  const permission = createFakePermission('askable');
  const tapListeners = createListeners<NotificationKind>();
  const pendingTaps: NotificationKind[] = [];
  /** Every `notify` call, with or without the permission. */
  const calls: { kind: NotificationKind; serviceRef: string }[] = [];
  /** What the user saw. */
  const shownNotifications: { title: string; body: string }[] = [];
  let texts: NotificationTexts | null = null;

  return {
    permission,
    calls,
    shownNotifications,
    setTexts(value: NotificationTexts) {
      texts = value;
    },
    async notify(kind: NotificationKind, serviceRef: string) {
      calls.push({ kind, serviceRef });
      if (texts && (await permission.getStatus()) === 'granted') {
        shownNotifications.push(texts.getContent(kind, serviceRef));
      }
    },
    subscribeToTaps(listener: (kind: NotificationKind) => void) {
      pendingTaps.splice(0).forEach((kind) => listener(kind));
      return tapListeners.subscribe(listener);
    },
    tap(kind: NotificationKind) {
      if (tapListeners.isEmpty()) pendingTaps.push(kind);
      else tapListeners.emit(kind);
    },
  };
}
