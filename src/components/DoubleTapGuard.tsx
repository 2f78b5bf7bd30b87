import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double tap cannot reach
 * a control that the first tap has put in its position. A new `key` restarts it.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timerId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, []);

  if (!isActive) return null;
  // On Android, Gesture Handler passes a touch through a transparent view that has no gesture.
  return (
    <GestureDetector gesture={Gesture.Tap()}>
      <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
