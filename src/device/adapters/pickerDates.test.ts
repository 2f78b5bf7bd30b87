import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { formatPickedValue, toPickerDates } from './pickerDates';

function roundTrip(mode: 'date' | 'time', value: string) {
  return formatPickedValue(mode, toPickerDates(mode, value).value);
}

describe.each(['Europe/Rome', 'America/Sao_Paulo', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  // Rome skipped midnight on the second date, and São Paulo on the third.
  it.each(['1941-03-12', '1966-05-22', '2018-11-04'])('keeps the date %s', (initialValue) => {
    expect(roundTrip('date', initialValue)).toBe(initialValue);
  });

  it.each(['00:00', '02:30', '23:59'])('keeps the time %s', (initialValue) => {
    expect(roundTrip('time', initialValue)).toBe(initialValue);
  });
});

describe('toPickerDates', () => {
  it('offers dates from 1900', () => {
    expect(toPickerDates('date', '1941-03-12').minimumDate?.getFullYear()).toBe(1900);
  });

  it('opens an earlier date at the minimum', () => {
    expect(roundTrip('date', '1841-03-12')).toBe('1900-01-01');
  });
});
