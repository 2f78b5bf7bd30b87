import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { useLayout } from '@/theme';

interface ClearButtonProps {
  fieldLabel: string;
  onPress: () => void;
}

/** Clears an optional answer. It shares the line of the cell's label, except in a compact window. */
export function ClearButton({ fieldLabel, onPress }: ClearButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <Button
      variant="text"
      label={t('wizard.clear')}
      accessibilityLabel={t('wizard.clearField', { field: fieldLabel })}
      style={[styles.button, !isCompact && styles.besideLabel]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end' },
  // The touch area extends upwards, and ends where the control begins.
  besideLabel: {
    position: 'absolute',
    top: -23,
    right: 0,
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
});
