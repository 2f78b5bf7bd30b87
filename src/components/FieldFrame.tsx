import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface FieldProps {
  label: string;
  required?: boolean;
  message?: FieldMessageProps | null;
}

/** Puts a label above a control and a message under it. */
export function FieldFrame({
  label,
  required = false,
  message,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        {required && (
          <AppText variant="label" color="accent" accessibilityLabel={t('common.required')}>
            *
          </AppText>
        )}
      </View>
      {children}
      {message && <FieldMessage {...message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: spacing.xs },
  label: { flexShrink: 1 },
});
