import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, REDUCED_FONT_MULTIPLIER, spacing, useLayout } from '@/theme';
import { AppText } from './AppText';

interface ScreenTitleProps {
  title: string;
  eyebrow?: string;
  /** Sits beside the title, or under it when the two do not fit. */
  action?: ReactNode;
}

export function ScreenTitle({ title, eyebrow, action }: ScreenTitleProps): ReactNode {
  const { isTablet } = useLayout();
  return (
    <View style={[styles.container, { paddingTop: isTablet ? spacing.xl : spacing.md }]}>
      <View style={styles.texts}>
        {eyebrow ? <AppText variant="eyebrow">{eyebrow}</AppText> : null}
        <AppText role="heading" variant="title" maxFontSizeMultiplier={REDUCED_FONT_MULTIPLIER}>
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1, minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
});
