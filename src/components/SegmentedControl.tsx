import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. A `FieldFrame` adds a visible label. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" accessibilityLabel={label} style={styles.track}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            // A phone's screen reader skips the label of a group.
            accessibilityHint={label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {value === null && index > 0 && <View style={styles.divider} />}
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'accent' : 'textMuted'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

// Segments are as wide as their labels need and wrap as a whole, so no word is ever cut.
const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 1,
    borderRadius: radii.input + 1,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.input,
  },
  selectedSegment: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  // Without a selection, dividers are what tells the segments apart.
  divider: {
    position: 'absolute',
    left: -1,
    top: spacing.md,
    bottom: spacing.md,
    width: 1,
    backgroundColor: colors.inputBorder,
    opacity: 0.5,
  },
  label: { fontSize: 15 },
}));
