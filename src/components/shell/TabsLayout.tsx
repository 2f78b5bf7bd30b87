import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NotificationKind } from '@/device/notifier';
import { useDependencies } from '@/startup/runtimeHooks';
import { spacing } from '@/theme';
import { BottomTabs } from './BottomTabs';
import { returnToTabs, type TabPath } from './returnToTabs';
import { SideTabs } from './SideTabs';
import { tabNames } from './useTabItems';

/** From this width, a readable column fits beside the side bar. */
const MIN_SIDE_TABS_WIDTH = 1000;

const notificationPaths: Record<NotificationKind, TabPath> = {
  sent: '/services',
  needs_corrections: '/queue',
};

export function TabsLayout(): ReactNode {
  const { notifier } = useDependencies();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const hasSideTabs = useWindowDimensions().width >= MIN_SIDE_TABS_WIDTH;
  const screenOptions = useMemo(
    () =>
      ({
        headerShown: false,
        tabBarPosition: hasSideTabs ? 'left' : 'bottom',
        sceneStyle: hasSideTabs && {
          paddingBottom: Math.max(bottomInset, spacing.sm),
        },
      }) as const,
    [bottomInset, hasSideTabs],
  );

  useEffect(
    () => notifier.subscribeToTaps((kind) => returnToTabs(notificationPaths[kind])),
    [notifier],
  );

  return (
    <Tabs
      screenOptions={screenOptions}
      tabBar={(props) => (hasSideTabs ? <SideTabs {...props} /> : <BottomTabs {...props} />)}
    >
      {tabNames.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
