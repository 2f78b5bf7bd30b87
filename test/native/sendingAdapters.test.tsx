import { nativeModules } from './mocks/nativeModules';
import { BackgroundTaskResult } from 'expo-background-task';
import { createExpoBackgroundTask } from '@/device/adapters/expoBackgroundTask';
import { expoNetworkMonitor } from '@/device/adapters/expoNetworkMonitor';
import { createExpoNotifier } from '@/device/adapters/expoNotifier';
import type { Notifier } from '@/device/notifier';
import { registeredTasks, runBackgroundTask } from './mocks/backgroundTaskMock';
import {
  notificationState,
  requestForegroundBehavior,
  tapLatestNotification,
} from './mocks/notificationsMock';

describe('expoNetworkMonitor', () => {
  const { ExpoNetwork } = nativeModules;
  const offline = { type: 'NONE', isConnected: false, isInternetReachable: false };
  const unvalidatedWifi = { type: 'WIFI', isConnected: true, isInternetReachable: false };
  const validatedWifi = { ...unvalidatedWifi, isInternetReachable: true };

  function listReportedValues(states: object[]) {
    const values: boolean[] = [];
    const unsubscribe = expoNetworkMonitor.subscribe((isOnline) => values.push(isOnline));
    states.forEach((state) => ExpoNetwork.emit('onNetworkStateChanged', { ...state }));
    unsubscribe();
    return values;
  }

  it('counts a network that Android has not validated as online', async () => {
    ExpoNetwork.getNetworkStateAsync.mockResolvedValueOnce(unvalidatedWifi);
    expect(await expoNetworkMonitor.isOnline()).toBe(true);
  });

  it('ignores the repeats that a change of signal strength causes', () => {
    expect(listReportedValues([offline, validatedWifi, validatedWifi])).toEqual([false, true]);
  });

  it('reports again once the user has passed a captive portal', () => {
    expect(listReportedValues([unvalidatedWifi, validatedWifi])).toEqual([true, true]);
  });
});

describe('expoBackgroundTask', () => {
  const crashReporter = { reportError: jest.fn() };
  const backgroundTask = createExpoBackgroundTask(crashReporter);

  it('asks for a run every 15 minutes', async () => {
    backgroundTask.define(async () => {});
    await backgroundTask.schedule();
    expect(registeredTasks.get('send-queued-services')).toEqual({ minimumInterval: 15 });
  });

  it('reports a failed run to the system and to the crash reporter', async () => {
    const error = new Error('database or disk is full');
    backgroundTask.define(() => Promise.reject(error));

    expect(await runBackgroundTask('send-queued-services')).toBe(BackgroundTaskResult.Failed);
    expect(crashReporter.reportError).toHaveBeenCalledWith(error, 'backgroundTask');
  });
});

describe('expoNotifier', () => {
  const onTap = jest.fn();
  let notifier: Notifier;

  beforeEach(() => {
    onTap.mockClear();
    nativeModules.ExpoNotificationsEmitter.removeAllListeners('onDidReceiveNotificationResponse');
    notifier = createExpoNotifier();
    notifier.setTexts({
      getChannelName: () => 'Sending',
      getContent: (kind, serviceRef) => ({ title: kind, body: serviceRef }),
    });
  });

  it('posts only the kind and the service reference', async () => {
    await notifier.notify('sent', '2027-0014');
    expect(notificationState.requests.map((request) => request.content)).toEqual([
      { title: 'sent', body: '2027-0014', data: { kind: 'sent' } },
    ]);
  });

  it('posts to a named channel that has no sound', async () => {
    await notifier.notify('sent', '2027-0014');
    const { channelId } = notificationState.requests[0]!.trigger!;
    expect(notificationState.channels.get(channelId)).toMatchObject({
      name: 'Sending',
      sound: null,
    });
  });

  it('lets Android show a banner in the foreground', async () => {
    await notifier.notify('sent', '2027-0014');
    expect(await requestForegroundBehavior()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('posts nothing without the permission', async () => {
    notificationState.permission = { granted: false, canAskAgain: false };
    await notifier.notify('sent', '2027-0014');
    expect(notificationState.requests).toEqual([]);
  });

  it('creates the channel before it asks for the permission', async () => {
    notificationState.permission = { granted: false, canAskAgain: true };
    expect(await notifier.permission.request()).toBe('granted');
  });

  it('reports the tap that launched the app', async () => {
    await notifier.notify('needs_corrections', '2027-0014');
    tapLatestNotification();

    notifier.subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([['needs_corrections']]);
  });

  it('reports a replayed tap once', async () => {
    notifier.subscribeToTaps(onTap);
    await notifier.notify('sent', '2027-0014');

    tapLatestNotification();
    tapLatestNotification();

    expect(onTap.mock.calls).toEqual([['sent']]);
  });
});
