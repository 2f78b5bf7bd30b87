import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useCurrentHome, useSession } from '@/startup/runtimeHooks';
import { CONTROL_HEIGHT, createStyles, radii, REDUCED_FONT_MULTIPLIER, spacing } from '@/theme';
import { AppText } from '../AppText';
import { CypressMark } from '../CypressMark';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { CountBadge } from './CountBadge';
import { useTabItems } from './useTabItems';

/** The tabs of a tablet in landscape. */
export function SideTabs(props: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabs = useTabItems(props);
  const { user } = useSession();
  const home = useCurrentHome();
  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.bar}>
      <View style={styles.brand}>
        <CypressMark size={40} />
        <AppText variant="heading" maxFontSizeMultiplier={REDUCED_FONT_MULTIPLIER}>
          {t('common.appName')}
        </AppText>
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Touchable
            key={tab.name}
            style={[styles.tab, tab.isSelected && styles.selectedTab]}
            {...tab.touchableProps}
          >
            <Icon name={tab.icon} color={tab.color} size={22} />
            <AppText
              variant="bodyStrong"
              color={tab.color}
              maxFontSizeMultiplier={REDUCED_FONT_MULTIPLIER}
              style={styles.label}
            >
              {tab.label}
            </AppText>
            <CountBadge count={tab.badgeCount} />
          </Touchable>
        ))}
      </View>
      <View style={styles.account}>
        <AppText variant="labelStrong">{user.displayName}</AppText>
        <AppText variant="caption" color="textMuted">
          {home.name}
        </AppText>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    width: 260,
    padding: spacing.md,
    gap: spacing.xl,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  tabs: { flex: 1, gap: spacing.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  selectedTab: { backgroundColor: colors.accentSurface },
  label: { flex: 1 },
  account: { gap: 2, padding: spacing.md },
}));
