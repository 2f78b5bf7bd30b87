import { clamp } from 'es-toolkit/math';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, MAX_FONT_MULTIPLIER, READABLE_WIDTH, spacing } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { CountBadge } from './CountBadge';
import { useTabItems } from './useTabItems';

/** The bar's width at which the longest label, at the default font size, fills its tab. */
const MIN_BAR_WIDTH = 320;

export function BottomTabs(props: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const tabs = useTabItems(props);
  const { bottom, left, right } = props.insets;
  // `adjustsFontSizeToFit` can shrink a text that has a line height to 4 points on iOS.
  const fontMultiplier = clamp(useWindowDimensions().width / MIN_BAR_WIDTH, 1, MAX_FONT_MULTIPLIER);
  return (
    <View style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Touchable key={tab.name} style={styles.tab} {...tab.touchableProps}>
            {tab.isSelected && <View style={styles.indicator} />}
            <Icon name={tab.icon} color={tab.color} size={24} />
            <AppText
              variant="label"
              color={tab.color}
              numberOfLines={1}
              maxFontSizeMultiplier={fontMultiplier}
              style={styles.label}
            >
              {tab.label}
            </AppText>
            <CountBadge count={tab.badgeCount} style={styles.badge} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: spacing.xs,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 32,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  label: { fontSize: 12, lineHeight: 16 },
  badge: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: 6 },
}));
