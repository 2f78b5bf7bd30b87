import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { attempt } from 'es-toolkit/util';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import {
  SESSION_LIFETIME_DAYS,
  type SessionResponse,
  sessionResponseSchema,
} from '@/shared/contract/auth';
import type { FuneralHome } from '@/shared/model/user';

const EXPIRY_WARNING_START_DAY = 10;
const ACCESS_TOKEN_MARGIN_MS = 30_000;
/** The offline lifetime restarts at least this often while online, whatever the token's expiry. */
const MAX_REFRESH_INTERVAL_MS = millisecondsInHour;
const AGE_CHECKPOINT_INTERVAL_MS = millisecondsInHour;
const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;

export const sessionSchema = sessionResponseSchema.extend({
  /** The device's time at the last sign-in or refresh. */
  refreshedAtMs: z.number(),
  /** The server's time minus the device's, at `refreshedAtMs`. */
  clockOffsetMs: z.number(),
  /** The session's age at a device time. Setting the clock back cannot reduce it. */
  ageCheckpoint: z.object({ ageMs: z.number(), deviceTimeMs: z.number() }),
  /** Null until a user of several funeral homes chooses one. */
  selectedHomeId: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

/** The part of a session that each refresh replaces. */
export type RefreshedSession = Omit<Session, 'selectedHomeId'>;

export function createRefreshedSession(
  response: SessionResponse,
  now: Date,
  clockOffsetMs: number,
): RefreshedSession {
  const refreshedAtMs = now.getTime();
  const ageCheckpoint = { ageMs: 0, deviceTimeMs: refreshedAtMs };
  return { ...response, refreshedAtMs, clockOffsetMs, ageCheckpoint };
}

/** Returns `now` minus the server's time of the last refresh: the age, if `now` is correct. */
function computeServerAgeMs({ refreshedAtMs, clockOffsetMs }: Session, now: Date): number {
  return now.getTime() - (refreshedAtMs + clockOffsetMs);
}

/** Returns the time since the last refresh, which is never less than at the checkpoint. */
function computeSessionAgeMs(session: Session, now: Date): number {
  const { ageMs, deviceTimeMs } = session.ageCheckpoint;
  const deviceAgeMs = ageMs + Math.max(0, now.getTime() - deviceTimeMs);
  // Correcting a slow clock moves it forward, which `deviceAgeMs` counts as elapsed time.
  const serverAgeMs = computeServerAgeMs(session, now);
  return serverAgeMs >= ageMs ? Math.min(serverAgeMs, deviceAgeMs) : deviceAgeMs;
}

export function isAgeCheckpointDue({ ageCheckpoint }: Session, now: Date): boolean {
  return Math.abs(now.getTime() - ageCheckpoint.deviceTimeMs) > AGE_CHECKPOINT_INTERVAL_MS;
}

export function createAgeCheckpoint(session: Session, now: Date): Session['ageCheckpoint'] {
  return { ageMs: computeSessionAgeMs(session, now), deviceTimeMs: now.getTime() };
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
 * `clockOffsetMs` comes from the server's latest response. While it is null, the only evidence
 * of a wrong clock is a time before the last refresh.
 */
export function isClockWrong(session: Session, now: Date, clockOffsetMs: number | null): boolean {
  return clockOffsetMs === null
    ? computeServerAgeMs(session, now) < -CLOCK_TOLERANCE_MS
    : Math.abs(clockOffsetMs) > CLOCK_TOLERANCE_MS;
}

/** The office can remove the user from the selected home. An only home left needs no choice. */
export function findSelectedHome({ homes, selectedHomeId }: Session): FuneralHome | undefined {
  return homes.length === 1 ? homes[0] : homes.find((home) => home.id === selectedHomeId);
}
