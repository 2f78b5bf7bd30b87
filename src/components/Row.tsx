import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';
import { type ColorName, CONTROL_HEIGHT, spacing } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressGuard';

/** Lets a scroll gesture claim the touch before the row shows press feedback. */
const PRESS_DELAY_MS = 80;
/** At the default font size. Trailing content that would leave the texts less wraps under them. */
const MIN_TEXT_WIDTH = 128;

interface RowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  strong?: boolean;
  overline?: string;
  subtitle?: ReactNode;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: PressHandler;
}

/** A row of a `Card` or a `CardListItem`. */
export function Row({
  title,
  titleColor = 'text',
  strong = false,
  overline,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  iconColor = 'accent',
  leading,
  value,
  trailing,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {icon ? <Icon name={icon} color={iconColor} /> : leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {overline ? (
            <AppText variant="caption" color="textMuted">
              {overline}
            </AppText>
          ) : null}
          <AppText variant={strong ? 'bodyStrong' : 'body'} color={titleColor}>
            {title}
          </AppText>
          {typeof subtitle === 'string' ? (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {value ? (
          <AppText variant="caption" color="textMuted" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="textMuted" size={18} />}
    </>
  );

  return onPress ? (
    <Touchable
      onPress={onPress}
      unstable_pressDelay={PRESS_DELAY_MS}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // No `flexShrink`: Yoga ignores the basis of a sole flexible child that grows and shrinks.
  texts: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  value: { flexShrink: 1 },
});
