import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '@/theme';
import { AppText } from './AppText';

export function LoadingState({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label ?? t('common.loading')}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
      {label ? (
        <AppText variant="caption" color="textMuted" align="center">
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
