import { lightFormat } from 'date-fns/lightFormat';
import type { DateTimePickerProps } from '../dateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

// The native pickers work with instants in the device's time zone. A date is given at noon, and a
// time on a day with no daylight-saving change, so that neither can shift.
const NOON = '12:00';
/** In this year, because Hermes applies the zone's current standard offset to every date. */
const TIME_REFERENCE_DATE = `${new Date().getFullYear()}-01-10`;

/** Android crashes on an earlier date. */
const MINIMUM_DATE = '1900-01-01';

function createLocalDate(date: string, time = NOON): Date {
  return new Date(`${date}T${time}:00`);
}

export function toPickerDates(
  mode: PickerMode,
  value: string,
): { value: Date; minimumDate?: Date } {
  if (mode === 'time') return { value: createLocalDate(TIME_REFERENCE_DATE, value) };
  return {
    value: createLocalDate(value < MINIMUM_DATE ? MINIMUM_DATE : value),
    minimumDate: createLocalDate(MINIMUM_DATE),
  };
}

export function formatPickedValue(mode: PickerMode, pickedDate: Date): string {
  return lightFormat(pickedDate, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
