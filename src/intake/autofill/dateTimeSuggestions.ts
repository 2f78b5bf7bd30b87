import type { FieldPathOfKind } from '@/shared/model/fields';
import { addCalendarDays } from '@/shared/time/calendarDate';

export type DateTimeFieldPath = FieldPathOfKind<'dateTime'>;

const dayOffsets: Record<DateTimeFieldPath, number[]> = {
  'death.dateTime': [0, -1],
  'funeral.dateTime': [1, 2, 3, 4],
  'funeral.transferDateTime': [0, 1, 2, 3],
};

const morningTimes = ['09:00', '09:30', '10:00', '10:30', '11:00'];
const afternoonTimes = ['14:00', '14:30', '15:00', '15:30', '16:00'];

/** A death has no usual time, and its exact time goes on the certificate. */
export const usualTimes: Record<DateTimeFieldPath, string[]> = {
  'death.dateTime': [],
  'funeral.dateTime': [...morningTimes, ...afternoonTimes],
  'funeral.transferDateTime': ['09:00', '11:00', '15:00', '17:00'],
};

export function listSuggestedDates(path: DateTimeFieldPath, currentDate: string): string[] {
  return dayOffsets[path].map((offset) => addCalendarDays(currentDate, offset));
}
