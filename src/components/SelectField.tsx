import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { InputBox } from './InputBox';
import type { ChoiceOption } from './SegmentedControl';
import { Touchable } from './Touchable';

/** The picker shows its first item when no item matches, so "not selected" needs an item. */
const EMPTY_VALUE = '';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/**
 * Looks like a text field and opens the platform's picker. On iOS that is a wheel, which expands
 * under the field. On Android it is a dropdown, which lies invisibly over the field.
 */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const selectedLabel =
    options.find((option) => option.value === value)?.label ?? t('common.notSelected');

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  const picker = (
    <Picker<Value | typeof EMPTY_VALUE>
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value ?? EMPTY_VALUE}
      onValueChange={(nextValue) => onChange(nextValue === EMPTY_VALUE ? null : nextValue)}
      style={hasWheel ? undefined : styles.dropdown}
      itemStyle={styles.wheelItem}
    >
      <Picker.Item value={EMPTY_VALUE} label={t('common.notSelected')} />
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
  const selection = (
    <View aria-hidden style={styles.selection}>
      <AppText color={value === null ? 'textMuted' : 'text'} style={styles.fill}>
        {selectedLabel}
      </AppText>
      <Icon name={isWheelOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" size={18} />
    </View>
  );

  return (
    <FieldFrame {...fieldProps}>
      <InputBox isFocused={isWheelOpen} tone={fieldProps.message?.tone}>
        {hasWheel ? (
          <Touchable
            accessibilityRole="combobox"
            accessibilityLabel={fieldProps.label}
            aria-valuetext={selectedLabel}
            aria-expanded={isWheelOpen}
            onPress={toggleWheel}
            style={styles.fill}
          >
            {selection}
          </Touchable>
        ) : (
          <View style={styles.fill}>
            {selection}
            {picker}
          </View>
        )}
      </InputBox>
      {isWheelOpen && picker}
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  // TalkBack skips a view whose opacity is exactly 0.
  dropdown: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    opacity: 0.001,
  },
  wheelItem: { color: colors.text },
}));
