import { lightFormat } from 'date-fns/lightFormat';
import type { DateTimePickerProps } from '../dateTimePicker';

// The native pickers work with instants in the device's time zone. A date is given at noon, and a
// time on a day with no daylight-saving change, so that neither can shift.
const NOON = '12:00';
const TIME_REFERENCE_DATE = '2001-01-10';

/** Android crashes on an earlier date, and with no minimum it snaps every older choice to 1970. */
const MINIMUM_DATE = '1900-01-01';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function createLocalDate(date: string, time = NOON): Date {
  return new Date(`${date}T${time}:00`);
}

export function toPickerDates({
  mode,
  initialValue,
  maximumDate,
}: Pick<DateTimePickerProps, 'mode' | 'initialValue' | 'maximumDate'>): PickerDates {
  if (mode === 'time') return { value: createLocalDate(TIME_REFERENCE_DATE, initialValue) };

  let date = initialValue < MINIMUM_DATE ? MINIMUM_DATE : initialValue;
  if (maximumDate && date > maximumDate) date = maximumDate;
  return {
    value: createLocalDate(date),
    minimumDate: createLocalDate(MINIMUM_DATE),
    maximumDate: maximumDate ? createLocalDate(maximumDate) : undefined,
  };
}

export function formatPickedValue(mode: DateTimePickerProps['mode'], pickedDate: Date): string {
  return lightFormat(pickedDate, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
