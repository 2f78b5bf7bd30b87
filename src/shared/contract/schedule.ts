import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../model/primitives';
import { countDaysBetween } from '../time/calendarDate';
import { homeQuerySchema } from './common';

const MAX_SCHEDULE_RANGE_DAYS = 62;

/** `GET /schedule`. `from` and `to` are inclusive dates in the funeral home's time zone. */
export const scheduleQuerySchema = homeQuerySchema
  .extend({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) <= MAX_SCHEDULE_RANGE_DAYS, {
    path: ['to'],
    message: `to must be 0 to ${MAX_SCHEDULE_RANGE_DAYS} days after from`,
  });

const scheduleItemSchema = z.object({
  id: z.string(),
  serviceRemoteId: idSchema,
  /** Lets the app skip the download of an office copy that it already has. */
  serviceVersion: z.int32(),
  type: z.enum(['transfer', 'funeral']),
  dateTime: instantSchema,
  place: z.string(),
  deceasedName: z.string(),
});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

export const scheduleResponseSchema = z.array(scheduleItemSchema);
