import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { formatPickedValue, toPickerDates } from './pickerDates';

function roundTrip(props: Parameters<typeof toPickerDates>[0]) {
  return formatPickedValue(props.mode, toPickerDates(props).value);
}

describe.each(['Europe/Rome', 'America/Sao_Paulo', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  // Rome skipped midnight on the second date, and São Paulo on the third.
  it.each(['1941-03-12', '1966-05-22', '2018-11-04'])('keeps the date %s', (initialValue) => {
    expect(roundTrip({ mode: 'date', initialValue })).toBe(initialValue);
  });

  it.each(['00:00', '02:30', '23:59'])('keeps the time %s', (initialValue) => {
    expect(roundTrip({ mode: 'time', initialValue })).toBe(initialValue);
  });
});

describe('toPickerDates', () => {
  it('sets a minimum, so that Android offers years before 1970', () => {
    const { minimumDate } = toPickerDates({ mode: 'date', initialValue: '1941-03-12' });
    expect(minimumDate?.getFullYear()).toBe(1900);
  });

  it.each([
    ['1841-03-12', '1900-01-01'],
    ['2031-03-14', '2027-01-08'],
  ])('opens %s, which is out of range, at %s', (initialValue, expectedDate) => {
    expect(roundTrip({ mode: 'date', initialValue, maximumDate: '2027-01-08' })).toBe(expectedDate);
  });
});
