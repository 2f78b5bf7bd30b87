import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentHome, useHomes } from '@/startup/runtimeHooks';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Tells a user of several funeral homes whose services a screen shows. */
export function CurrentHomeLabel(): ReactNode {
  const home = useCurrentHome();
  if (useHomes().length < 2) return null;
  return (
    <View style={styles.label}>
      <Icon name="business-outline" color="textMuted" size={16} />
      <AppText variant="label" color="textMuted" numberOfLines={1} style={styles.name}>
        {home.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
