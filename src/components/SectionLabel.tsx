import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from './AppText';

interface SectionLabelProps {
  children: ReactNode;
  /** Trailing content, such as a count. */
  action?: ReactNode;
}

export function SectionLabel({ children, action }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="eyebrow" style={styles.label}>
        {children}
      </AppText>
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
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
  label: { flexShrink: 1 },
});
