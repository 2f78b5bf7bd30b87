import { createNativeModule } from './createNativeModule';

interface NotificationRequest {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { channelId: string } | null;
}

function createNotificationState() {
  return {
    permission: { granted: true, canAskAgain: true },
    channels: new Map<string, { name: string }>(),
    requests: [] as NotificationRequest[],
    lastResponse: null as object | null,
  };
}

export const notificationState = createNotificationState();
let reportBehavior: (behavior: unknown) => void;

beforeEach(() => void Object.assign(notificationState, createNotificationState()));

/** Follows the Android modules. */
export const notificationModules = {
  ExpoNotificationPermissionsModule: createNativeModule({
    getPermissionsAsync: async () => notificationState.permission,
    async requestPermissionsAsync() {
      const { permission, channels } = notificationState;
      if (permission.canAskAgain && channels.size > 0) permission.granted = true;
      return permission;
    },
  }),
  ExpoNotificationChannelManager: createNativeModule({
    async setNotificationChannelAsync(channelId: string, channel: { name: string }) {
      notificationState.channels.set(channelId, channel);
    },
  }),
  ExpoNotificationChannelGroupManager: createNativeModule({}),
  ExpoNotificationScheduler: createNativeModule({
    async scheduleNotificationAsync(
      identifier: string,
      content: NotificationRequest['content'],
      trigger: NotificationRequest['trigger'],
    ) {
      notificationState.requests.push({ identifier, content, trigger });
    },
  }),
  ExpoNotificationsEmitter: createNativeModule({
    getLastNotificationResponse: () => notificationState.lastResponse,
    clearLastNotificationResponse() {
      notificationState.lastResponse = null;
    },
  }),
  ExpoNotificationsHandlerModule: createNativeModule({
    handleNotificationAsync: async (_id: string, behavior: unknown) => reportBehavior(behavior),
  }),
};

export function tapLatestNotification() {
  const response = { notification: { request: notificationState.requests.at(-1) } };
  notificationState.lastResponse = response;
  notificationModules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', response);
}

/** Asks JavaScript how to present the latest notification while the app is in the foreground. */
export function requestForegroundBehavior() {
  return new Promise((resolve) => {
    reportBehavior = resolve;
    notificationModules.ExpoNotificationsHandlerModule.emit('onHandleNotification', {
      notification: { request: notificationState.requests.at(-1) },
    });
  });
}
