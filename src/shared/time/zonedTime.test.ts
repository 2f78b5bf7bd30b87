import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { getStartOfDay, toInstant, toWallTime } from './zonedTime';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe('toWallTime', () => {
  it.each([
    ['08/01/2027, 00:30', '00:30'],
    ['08/01/2027, 24:30', '00:30'],
    ['08/01/2027 at 15:05', '15:05'],
    ['08/01/2027, 12:30\u202Fam', '00:30'],
    ['08/01/2027, 12:30\u202Fpm', '12:30'],
    ['08/01/2027, 3:05 PM', '15:05'],
  ])('reads "%s" from the system formatter as %s', (formattedText, expectedTime) => {
    const formatter: { format: unknown } = Intl.DateTimeFormat.prototype;
    vi.spyOn(formatter, 'format', 'get').mockReturnValue(() => formattedText);

    expect(toWallTime(0, 'Europe/Rome')).toEqual({ date: '2027-01-08', time: expectedTime });
  });
});

describe('toInstant', () => {
  it.each([
    ['2027-01-11', '2027-01-11T14:00:00.000Z'],
    ['2027-07-11', '2027-07-11T13:00:00.000Z'],
  ])('applies the offset in force on %s', (date, expectedInstant) => {
    expect(toInstant({ date, time: '15:00' }, 'Europe/Rome')).toBe(expectedInstant);
  });

  it('returns null for a time that daylight saving skips', () => {
    expect(toInstant({ date: '2027-03-28', time: '02:30' }, 'Europe/Rome')).toBeNull();
  });

  it('returns the first occurrence of a time that daylight saving repeats', () => {
    expect(toInstant({ date: '2027-10-31', time: '02:30' }, 'Europe/Rome')).toBe(
      '2027-10-31T00:30:00.000Z',
    );
  });

  it("ignores the daylight saving of the device's time zone", () => {
    vi.stubEnv('TZ', 'America/New_York');
    expect(toInstant({ date: '2027-03-14', time: '02:30' }, 'Europe/Rome')).toBe(
      '2027-03-14T01:30:00.000Z',
    );
  });

  it('round-trips every wall time that toWallTime returns', () => {
    const instants = fc.date({
      min: new Date('1950-01-01'),
      max: new Date('2050-01-01'),
      noInvalidDate: true,
    });
    const timeZones = fc.constantFrom(
      'Europe/Rome',
      'America/Santiago',
      'Asia/Kathmandu',
      'Pacific/Auckland',
    );
    fc.assert(
      fc.property(instants, timeZones, (instant, timeZone) => {
        const wallTime = toWallTime(instant, timeZone);
        expect(toWallTime(toInstant(wallTime, timeZone)!, timeZone)).toEqual(wallTime);
      }),
      { seed: 1 },
    );
  });
});

describe('getStartOfDay', () => {
  it('returns 01:00 on a day whose midnight daylight saving skipped', () => {
    expect(toWallTime(getStartOfDay('1966-05-22', 'Europe/Rome'), 'Europe/Rome')).toEqual({
      date: '1966-05-22',
      time: '01:00',
    });
  });
});
