import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { useLayout } from '@/theme';

interface ClearButtonProps {
  fieldLabel: string;
  onPress: () => void;
}

/** Takes back an optional answer. It sits on the line of the cell's label when there is room. */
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
  button: { alignSelf: 'flex-end', paddingRight: 0 },
  // The touch area extends upwards, and ends where the control begins.
  besideLabel: {
    position: 'absolute',
    top: -23,
    right: 0,
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
});
