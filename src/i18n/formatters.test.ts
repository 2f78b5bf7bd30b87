import { expect, it } from 'vitest';
import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

/** Friday 8 January 2027, 00:30 in Rome, and still Thursday in UTC. */
const now = new Date('2027-01-07T23:30:00Z');
const english = createFormatters(createI18n('en').t, 'en', 'Europe/Rome');
const italian = createFormatters(createI18n('it').t, 'it', 'Europe/Rome');

it('formats a date in both languages', () => {
  expect(english.formatLongDate('1931-03-14')).toBe('14 March 1931');
  expect(italian.formatLongDate('1931-03-14')).toBe('14 marzo 1931');
});

it('keeps a day and its short month on one line', () => {
  expect(italian.formatDayAndMonth('2027-01-06')).toBe('6\u00A0gen');
});

it('starts an Italian weekday with a capital', () => {
  expect(italian.formatWeekdayDate('2027-01-08')).toBe('Venerdì 8 gennaio');
});

it.each([
  ['2027-01-09', 'Domani'],
  ['2027-01-11', 'Lunedì'],
])('names the day %s "%s"', (date, expected) => {
  expect(italian.formatDayName(date, now)).toBe(expected);
});

it("formats an instant in the home's time zone", () => {
  expect(english.formatTime(now)).toBe('00:30');
  expect(english.formatDateTime(now)).toBe('8 January 2027, 00:30');
  expect(english.formatWeekdayDateTime(now)).toBe('Friday 8 January 2027, 00:30');
});

it.each([
  ['2027-01-07T22:00:00Z', 'Yesterday, 23:00'],
  ['2027-01-08T06:12:00Z', 'Today, 07:12'],
  ['2027-01-09T08:00:00Z', 'Tomorrow, 09:00'],
  ['2027-01-11T14:00:00Z', 'Monday 11 January, 15:00'],
])('formats the day and time of %s as "%s"', (instant, expected) => {
  expect(english.formatDayAndTime(instant, now)).toBe(expected);
});

it.each([
  ['2027-01-07T23:29:30Z', 'just now'],
  ['2027-01-07T23:05:00Z', '00:05'],
  ['2027-01-07T22:55:00Z', 'yesterday'],
  ['2027-01-02T10:00:00Z', 'Saturday'],
  ['2027-01-01T10:00:00Z', '01/01/2027'],
  ['2027-01-10T10:00:00Z', '10/01/2027'],
])('formats the recent time %s as "%s"', (instant, expected) => {
  expect(english.formatRecentTime(instant, now)).toBe(expected);
});

it.each([
  ['2027-01-08T05:00:00Z', 'just now'],
  ['2027-01-07T23:29:00Z', '1 minute ago'],
  ['2027-01-07T21:00:00Z', '2 hours ago'],
  ['2027-01-04T21:00:00Z', '3 days ago'],
])('formats the time since %s as "%s"', (instant, expected) => {
  expect(english.formatTimeAgo(instant, now)).toBe(expected);
});

it.each([
  [0, '0 kB'],
  [86_016, '86 kB'],
  [2_400_000, '2.4 MB'],
  [1_000_000_000, '1 GB'],
])('formats %i bytes as "%s"', (byteCount, expected) => {
  expect(english.formatByteSize(byteCount)).toBe(expected);
});

it('writes a size with a decimal comma in Italian', () => {
  expect(italian.formatByteSize(2_400_000)).toBe('2,4 MB');
});
