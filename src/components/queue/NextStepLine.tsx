import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@/theme';
import { useNextStepText } from './useNextStepText';

interface NextStepLineProps {
  localId: string | null;
  variant: 'short' | 'long';
  style?: StyleProp<ViewStyle>;
}

/** The line under a status badge. It renders nothing unless the service is in the Send Queue. */
export function NextStepLine({ localId, variant, style }: NextStepLineProps): ReactNode {
  const text = useNextStepText(localId);
  if (!text) return null;
  return (
    <View style={[styles.line, style]}>
      {variant === 'long' && <Icon name={text.icon} color="textMuted" />}
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text[variant]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flexShrink: 1 },
});
