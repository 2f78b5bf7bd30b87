import { milliseconds } from 'date-fns/milliseconds';
import { UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { muggiaHome, sampleUsers } from '../../dev/sampleData/sampleAccounts';
import { createStandInSession } from '../../dev/standIn/authRoutes';
import { FIXTURE_NOW } from '../../test/support/fixtures/serviceFixtures';
import {
  createAgeCheckpoint,
  createRefreshedSession,
  findSelectedHome,
  getExpiryWarningDayCount,
  isClockWrong,
  isRefreshDue,
  isSessionExpired,
  type Session,
} from './session';

/** Returns a session that was refreshed at the server's `FIXTURE_NOW`. */
function createSession(clockOffsetMs: number): Session {
  const response = {
    ...createStandInSession(sampleUsers.multiHome),
    accessToken: new UnsecuredJWT().setExpirationTime(getTimeAfter({ minutes: 15 })).encode(),
  };
  const deviceTime = new Date(FIXTURE_NOW.getTime() - clockOffsetMs);
  return { ...createRefreshedSession(response, deviceTime, clockOffsetMs), selectedHomeId: null };
}

const session = createSession(0);
const slowClockSession = createSession(milliseconds({ years: 1 }));

function getTimeAfter(duration: Parameters<typeof milliseconds>[0]) {
  return new Date(FIXTURE_NOW.getTime() + milliseconds(duration));
}

describe('isSessionExpired', () => {
  it.each([
    [{ days: 13, hours: 23, minutes: 59 }, false],
    [{ days: 14 }, true],
    [{ years: -1 }, false],
  ])('after %o is %s', (duration, expected) => {
    expect(isSessionExpired(session, getTimeAfter(duration))).toBe(expected);
  });

  it('counts 14 days on a clock that stays a year slow', () => {
    expect(isSessionExpired(slowClockSession, getTimeAfter({ years: -1, days: 14 }))).toBe(true);
  });

  it('keeps the session when a clock that lost its date is corrected', () => {
    const ageCheckpoint = createAgeCheckpoint(session, new Date(0));

    expect(isSessionExpired({ ...session, ageCheckpoint }, getTimeAfter({ days: 1 }))).toBe(false);
  });

  it('keeps the session when the user corrects a slow clock', () => {
    expect(isSessionExpired(slowClockSession, getTimeAfter({ hours: 1 }))).toBe(false);
  });
});

describe('getExpiryWarningDayCount', () => {
  it.each([
    [{ days: 9, hours: 23 }, null],
    [{ days: 10 }, 4],
    [{ days: 13, hours: 23 }, 1],
  ])('after %o is %s', (duration, expected) => {
    expect(getExpiryWarningDayCount(session, getTimeAfter(duration))).toBe(expected);
  });
});

describe('isRefreshDue', () => {
  it.each([
    [{ minutes: 14 }, false],
    [{ minutes: 14, seconds: 45 }, true],
    [{ days: -1 }, true],
  ])('for a 15-minute token after %o is %s', (duration, expected) => {
    expect(isRefreshDue(session, getTimeAfter(duration))).toBe(expected);
  });

  it("compares the token's expiry with the server's time", () => {
    expect(isRefreshDue(slowClockSession, getTimeAfter({ years: -1, minutes: 15 }))).toBe(true);
  });

  it.each([
    [59, false],
    [61, true],
  ])('for an opaque token after %i minutes is %s', (minutes, expected) => {
    const opaqueSession = { ...session, accessToken: 'opaque' };
    expect(isRefreshDue(opaqueSession, getTimeAfter({ minutes }))).toBe(expected);
  });
});

describe('isClockWrong', () => {
  it.each([
    [4, false],
    [6, true],
    [-6, true],
  ])('with a server offset of %i minutes is %s', (minutes, expected) => {
    expect(isClockWrong(session, FIXTURE_NOW, milliseconds({ minutes }))).toBe(expected);
  });

  it('detects offline a clock that shows a time before the last refresh', () => {
    expect(isClockWrong(session, getTimeAfter({ years: -1 }), null)).toBe(true);
  });

  it('accepts offline a clock that was corrected', () => {
    expect(isClockWrong(slowClockSession, getTimeAfter({ hours: 1 }), null)).toBe(false);
  });
});

describe('findSelectedHome', () => {
  it('returns nothing until a user of two homes chooses', () => {
    expect(findSelectedHome(session)).toBeUndefined();
  });

  it('falls back to the remaining home when the selected one is withdrawn', () => {
    const homes = session.homes.filter(({ id }) => id !== muggiaHome.id);
    expect(findSelectedHome({ ...session, homes, selectedHomeId: muggiaHome.id })).toBe(homes[0]);
  });
});
