import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction, AccessibilityProps {
  /** Given for a filter, and left out for a suggestion. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, ...touchableProps }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'accent' : 'textMuted';
  return (
    <Touchable aria-selected={selected} style={styles.touchTarget} {...touchableProps}>
      <View style={[styles.chip, selected && styles.selectedChip]}>
        {icon && <Icon name={icon} color={color} size={16} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
}));
