import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { parseDateInput } from '@/lib/parseDateInput';
import { parseTimeInput } from '@/lib/parseTimeInput';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { useDependencies } from '@/startup/runtimeHooks';
import { spacing } from '@/theme';
import { inputPresets } from './inputPresets';

const modes = {
  date: { icon: 'calendar-outline', parseText: parseDateInput, formatValue: formatNumericDate },
  time: { icon: 'time-outline', parseText: parseTimeInput, formatValue: (time: string) => time },
} as const;

interface DateOrTimeInputProps extends Omit<TextFieldProps, 'onBlur'> {
  mode: keyof typeof modes;
  value: string;
  /** Where the picker starts while `value` cannot be parsed. */
  pickerDefault: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** A date or a time, typed or picked. Once left, it shows how the typed text was understood. */
export function DateOrTimeInput({
  mode,
  value,
  pickerDefault,
  onChangeText,
  onBlur,
  ...textFieldProps
}: DateOrTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const [isTyping, setIsTyping] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { icon, parseText, formatValue } = modes[mode];
  const parsedValue = parseText(value);
  const fullLabel = textFieldProps.accessibilityLabel ?? textFieldProps.label;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <TextField
        {...inputPresets.dateOrTime}
        {...textFieldProps}
        value={parsedValue && !isTyping ? formatValue(parsedValue) : value}
        placeholder={t(`wizard.${mode}.placeholder`)}
        style={styles.input}
        trailing={
          <IconButton
            icon={icon}
            color="textMuted"
            label={t('wizard.openPicker', { field: fullLabel })}
            onPress={openPicker}
          />
        }
        onChangeText={(text) => {
          setIsTyping(true);
          onChangeText(text);
        }}
        onBlur={() => {
          setIsTyping(false);
          onBlur();
        }}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={fullLabel}
          initialValue={parsedValue ?? pickerDefault}
          onPick={(pickedValue) => {
            setIsPickerOpen(false);
            onChangeText(formatValue(pickedValue));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The text may use the blank edge of the picker button.
  input: { paddingRight: 0, marginRight: -spacing.sm },
});
