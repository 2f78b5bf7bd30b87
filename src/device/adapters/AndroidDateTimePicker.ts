import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../dateTimePicker';
import { formatPickedValue, toPickerDates } from './pickerDates';

/** Uses the imperative API, because the library's component reopens its dialog on a re-render. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, initialValue } = props;
  const getPickerDates = useEffectEvent(() => toPickerDates(mode, initialValue));
  const onPick = useEffectEvent(props.onPick);
  const onCancel = useEffectEvent(props.onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerDates(),
      mode,
      is24Hour: true,
      onValueChange: (_event, pickedDate) => onPick(formatPickedValue(mode, pickedDate)),
      onDismiss: () => onCancel(),
      onError: () => onCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
