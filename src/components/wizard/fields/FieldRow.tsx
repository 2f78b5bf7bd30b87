import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/theme';

/** At the default font size, `short` fits a time, `medium` a date, and `long` both. */
const minWidths = { short: 112, medium: 156, long: 284 };

export type CellSize = keyof typeof minWidths;

/** Puts its cells side by side while they fit, so one tree serves every window and font size. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

interface FieldCellProps {
  size: CellSize;
  ref?: Ref<View>;
  children: ReactNode;
}

export function FieldCell({ size, ref, children }: FieldCellProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View ref={ref} style={[styles.cell, { flexBasis: minWidths[size] * fontScale }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
