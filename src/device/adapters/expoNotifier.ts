import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationKinds, type NotificationTexts, type Notifier } from '../notifier';
import { toPermissionStatus } from './toPermissionStatus';

const CHANNEL_ID = 'sending';

export function createExpoNotifier(): Notifier {
  const tappedNotificationIds = new Set<string>();
  let texts: NotificationTexts;

  // Without a handler nothing shows in the foreground. Android shows no banner unless it may
  // also play a sound, so its channel is what keeps it silent.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: Platform.OS === 'android',
      shouldSetBadge: false,
    }),
  });

  /** Creates Android's channel, or renames it after a change of language. */
  async function updateChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: texts.getChannelName(),
      importance: Notifications.AndroidImportance.HIGH,
      sound: null,
    });
  }

  return {
    permission: {
      getStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
      async request() {
        // Android shows its prompt only to an app that has a channel.
        await updateChannel();
        return toPermissionStatus(await Notifications.requestPermissionsAsync());
      },
    },

    setTexts(value) {
      texts = value;
    },

    async notify(kind, serviceRef) {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await updateChannel();
      await Notifications.scheduleNotificationAsync({
        content: { ...texts.getContent(kind, serviceRef), data: { kind } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    subscribeToTaps(listener) {
      function reportTap({ notification: { request } }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const kind = notificationKinds.find((value) => value === request.content.data?.kind);
        // Android delivers a tap again when it recreates the activity.
        if (!kind || tappedNotificationIds.has(request.identifier)) return;
        tappedNotificationIds.add(request.identifier);
        listener(kind);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const earlierTap = Notifications.getLastNotificationResponse();
      if (earlierTap) reportTap(earlierTap);
      return () => subscription.remove();
    },
  };
}
