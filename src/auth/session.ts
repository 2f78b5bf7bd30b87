import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { attempt } from 'es-toolkit/util';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import { SESSION_LIFETIME_DAYS, sessionResponseSchema } from '@/shared/contract/auth';
import type { FuneralHome } from '@/shared/model/user';

const EXPIRY_WARNING_START_DAY = 10;
const ACCESS_TOKEN_MARGIN_MS = 30_000;
/** The offline lifetime restarts at least this often while online, whatever the token's expiry. */
const MAX_REFRESH_INTERVAL_MS = millisecondsInHour;
const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;

export const sessionSchema = sessionResponseSchema.extend({
  /** The device's time at the last sign-in or refresh. */
  refreshedAtMs: z.number(),
  /** The server's time minus the device's, at `refreshedAtMs`. */
  clockOffsetMs: z.number(),
  /** Null until a user of several funeral homes chooses one. */
  selectedHomeId: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

/**
 * Returns the time since the last refresh, which is negative after the clock was set back. A clock
 * that was wrong at the refresh may have been corrected since, so the age counts from the device's
 * or the server's time of the refresh, whichever is nearer to `now`.
 */
function computeSessionAgeMs(session: Session, now: Date): number {
  const deviceAgeMs = now.getTime() - session.refreshedAtMs;
  const serverAgeMs = deviceAgeMs - session.clockOffsetMs;
  return Math.abs(serverAgeMs) < Math.abs(deviceAgeMs) ? serverAgeMs : deviceAgeMs;
}

function computeSessionAgeDays(session: Session, now: Date): number {
  return Math.floor(computeSessionAgeMs(session, now) / millisecondsInDay);
}

export function isSessionExpired(session: Session, now: Date): boolean {
  return computeSessionAgeDays(session, now) >= SESSION_LIFETIME_DAYS;
}

/** Returns the days left until a new sign-in is needed, or null before the warning starts. */
export function getExpiryWarningDayCount(session: Session, now: Date): number | null {
  const ageDays = computeSessionAgeDays(session, now);
  return ageDays < EXPIRY_WARNING_START_DAY ? null : Math.max(1, SESSION_LIFETIME_DAYS - ageDays);
}

/** A token that is not a JWT has no readable expiry, and is used until the server rejects it. */
function getTokenExpiryMs(accessToken: string): number {
  const [, claims] = attempt(() => jwtDecode(accessToken));
  return (claims?.exp ?? Infinity) * 1000;
}

export function isRefreshDue(session: Session, now: Date): boolean {
  const serverNowMs = now.getTime() + session.clockOffsetMs;
  return (
    Math.abs(now.getTime() - session.refreshedAtMs) > MAX_REFRESH_INTERVAL_MS ||
    serverNowMs > getTokenExpiryMs(session.accessToken) - ACCESS_TOKEN_MARGIN_MS
  );
}

/**
 * `clockOffsetMs` comes from the latest answer of the server. While it is null, the only evidence
 * of a wrong clock is a time before the last refresh.
 */
export function isClockWrong(session: Session, now: Date, clockOffsetMs: number | null): boolean {
  return clockOffsetMs === null
    ? computeSessionAgeMs(session, now) < -CLOCK_TOLERANCE_MS
    : Math.abs(clockOffsetMs) > CLOCK_TOLERANCE_MS;
}

/** The office can remove the user from the selected home. An only home left needs no choice. */
export function findSelectedHome({ homes, selectedHomeId }: Session): FuneralHome | undefined {
  return homes.length === 1 ? homes[0] : homes.find((home) => home.id === selectedHomeId);
}
