import type { Permission } from './permission';
import type { Unsubscribe } from './unsubscribe';

export const notificationKinds = ['sent', 'needs_corrections'] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** Called for each notification, so that its text follows the app's current language. */
export interface NotificationTexts {
  /** The name under which Android's settings list these notifications. */
  getChannelName(): string;
  getContent(kind: NotificationKind, serviceRef: string): { title: string; body: string };
}

export interface Notifier {
  permission: Permission;
  /** Call it before `notify` and `permission.request`, in the background task too. */
  setTexts(texts: NotificationTexts): void;
  /** Shows a local notification. It does nothing without the permission. */
  notify(kind: NotificationKind, serviceRef: string): Promise<void>;
  /** Reports each tap once. A tap that came before the call, such as a launch, is reported too. */
  subscribeToTaps(listener: (kind: NotificationKind) => void): Unsubscribe;
}
