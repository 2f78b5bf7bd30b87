import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  description?: string;
  accessibilityLabel?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckboxRow({
  label,
  description,
  accessibilityLabel = label,
  checked,
  onChange,
}: CheckboxRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={description}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checkedBox]}>
        {checked && <Icon name="checkmark" color="onAccent" size={18} />}
      </View>
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: 7,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  texts: { flexShrink: 1 },
}));
