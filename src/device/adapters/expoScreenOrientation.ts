import { noop } from 'es-toolkit/function';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { computeWindowLayout } from '@/theme/windowLayout';
import type { ScreenOrientation } from '../screenOrientation';

/** Judges the screen as if held in landscape, so that the answer does not change with rotation. */
function isTabletScreen(): boolean {
  const { width, height, fontScale } = Dimensions.get('screen');
  const landscapeSize = { width: Math.max(width, height), height: Math.min(width, height) };
  return computeWindowLayout({ ...landscapeSize, fontScale }).isTablet;
}

function requestLock(orientationLock: OrientationLock): void {
  // It rejects for a lock that the device does not support, and while Android has no activity.
  lockAsync(orientationLock).catch(noop);
}

export const expoScreenOrientation: ScreenOrientation = {
  applyDefault: () =>
    requestLock(isTabletScreen() ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
  allowLandscape: () => requestLock(OrientationLock.DEFAULT),
};
