import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/theme';
import type { IconName } from '../Icon';
import { useSendQueue } from '../queue/useSendQueue';
import type { TouchableProps } from '../Touchable';

export const tabNames = ['index', 'services', 'queue', 'settings'] as const;

const tabIcons = {
  index: 'calendar',
  services: 'folder-open',
  queue: 'paper-plane',
  settings: 'settings',
} as const;

interface TabDescriptor {
  name: string;
  label: string;
  icon: IconName;
  color: ColorName;
  isSelected: boolean;
  badgeCount: number;
  touchableProps: TouchableProps;
}

export function useTabItems({ state, navigation }: BottomTabBarProps): TabDescriptor[] {
  const { t } = useTranslation();
  const queuedCount = useSendQueue((queue) => queue.services.length);

  return tabNames.map((name) => {
    const isSelected = state.routes[state.index]?.name === name;
    const label = t(`shell.tabs.${name}`);
    const badgeCount = name === 'queue' ? queuedCount : 0;
    return {
      name,
      label,
      isSelected,
      badgeCount,
      icon: isSelected ? tabIcons[name] : `${tabIcons[name]}-outline`,
      color: isSelected ? 'accent' : 'textMuted',
      touchableProps: {
        accessibilityRole: 'tab',
        accessibilityLabel: label,
        'aria-valuetext': badgeCount ? t('shell.serviceCount', { count: badgeCount }) : undefined,
        'aria-selected': isSelected,
        onPress() {
          // A press on the selected tab scrolls its list to the top.
          const target = state.routes.find((route) => route.name === name)?.key;
          navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
          navigation.navigate(name);
        },
      },
    };
  });
}
