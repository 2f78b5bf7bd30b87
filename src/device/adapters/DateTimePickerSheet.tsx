import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  getTextStyle,
  MAX_FONT_MULTIPLIER,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '@/theme';

const MAX_SHEET_WIDTH = 480;

interface Props {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Gives an inline picker, as iOS has it, the title and buttons that Android's dialog has. */
export function DateTimePickerSheet({ title, onConfirm, onCancel, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}>
          <View style={styles.header}>
            <HeaderButton label={t('common.cancel')} onPress={onCancel} />
            <Text role="heading" maxFontSizeMultiplier={MAX_FONT_MULTIPLIER} style={styles.title}>
              {title}
            </Text>
            <HeaderButton label={t('common.done')} onPress={onConfirm} />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

function HeaderButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_MULTIPLIER} style={styles.buttonLabel}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignItems: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  title: { ...getTextStyle('bodyStrong'), flex: 1, textAlign: 'center', color: colors.text },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressedButton: { opacity: 0.6 },
  buttonLabel: { ...getTextStyle('bodyStrong'), color: colors.accent },
}));
