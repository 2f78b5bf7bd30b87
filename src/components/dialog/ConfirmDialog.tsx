import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles, durationsMs, radii, spacing } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useAndroidBack } from '../useAndroidBack';
import type { ConfirmOptions } from './dialogStore';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(() => {
    onAnswer(false);
    return true;
  });

  return (
    <Animated.View entering={FadeIn.duration(durationsMs.short)} style={styles.scrim}>
      <SafeAreaView style={styles.safeArea}>
        <View
          role="alertdialog"
          accessibilityLabel={title}
          accessibilityViewIsModal
          onAccessibilityEscape={() => onAnswer(false)}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color="textMuted">{message}</AppText> : null}
          </ScrollView>
          <View style={styles.buttons}>
            {cancelLabel !== null && (
              <Button
                variant="neutral"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onAnswer(false)}
                style={styles.button}
              />
            )}
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          </View>
        </View>
      </SafeAreaView>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    gap: spacing.xl,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
}));
