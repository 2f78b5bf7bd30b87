import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { spacing } from '@/theme';

/** The content of a card that announces "Changed at office". */
export function ConflictPrompt({ onReload }: { onReload: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <AppText variant="bodyStrong">{t('conflict.title')}</AppText>
      <AppText variant="caption" color="textMuted">
        {t('conflict.explanation')}
      </AppText>
      <Button
        variant="tonal"
        icon="git-compare-outline"
        label={t('conflict.reload')}
        onPress={onReload}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 2, padding: spacing.lg, paddingTop: spacing.md },
  button: { maxWidth: 400, marginTop: spacing.md },
});
