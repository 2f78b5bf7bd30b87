import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '@/theme';
import { readableColumn } from './readableColumn';

interface FooterBarProps {
  /** A line above the buttons. */
  message?: ReactNode;
  /** The buttons, laid out in a row. */
  children: ReactNode;
}

/** The action bar at the bottom of a screen. It applies the bottom inset. */
export function FooterBar({ message, children }: FooterBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.column}>
        {message}
        <View style={styles.buttons}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  column: { ...readableColumn, gap: spacing.sm, paddingVertical: spacing.md },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
}));
