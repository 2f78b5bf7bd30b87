import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@/theme';
import { useNextStepText } from './useNextStepText';

/** A card row that says what happens next. It renders nothing unless the service is queued. */
export function NextStepLine({ localId }: { localId: string }): ReactNode {
  const text = useNextStepText(localId);
  if (!text) return null;
  return (
    <View style={styles.line}>
      <Icon name={text.icon} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text.long}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
});
