import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useLanguage } from '@/i18n/useLanguage';
import type { Language } from '@/shared/model/primitives';
import { useThemeName } from '@/theme';
import type { DateTimePickerProps } from '../dateTimePicker';
import { DateTimePickerSheet } from './DateTimePickerSheet';
import { formatPickedValue, toPickerDates } from './pickerDates';

/** Both put the day first and use a 24-hour clock, as the typed fields do. */
const pickerLocales: Record<Language, string> = { en: 'en-GB', it: 'it-IT' };

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, initialValue, onPick, onCancel } = props;
  const pickerDates = toPickerDates(mode, initialValue);
  const [pickedDate, setPickedDate] = useState(pickerDates.value);
  const language = useLanguage();
  const themeName = useThemeName();

  return (
    <DateTimePickerSheet
      title={title}
      onConfirm={() => onPick(formatPickedValue(mode, pickedDate))}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...pickerDates}
        value={pickedDate}
        mode={mode}
        display="spinner"
        locale={pickerLocales[language]}
        themeVariant={themeName}
        onValueChange={(_event, date) => setPickedDate(date)}
      />
    </DateTimePickerSheet>
  );
}
