const CONTACT_TIMEOUT_MS = 60_000;
/** `nowMs` lags behind the server by up to a round trip, the offset's jitter and its rounding. */
const MAX_CLOCK_LAG_MS = 5000;

/** Null when the age is unknown because the device's clock was set back since `serverTime`. */
export function getContactAgeMs(serverTime: string, nowMs: number): number | null {
  const ageMs = nowMs - Date.parse(serverTime);
  return ageMs < -MAX_CLOCK_LAG_MS ? null : Math.max(0, ageMs);
}

export function hasContactTimedOut(contactAgeMs: number | null): boolean {
  return contactAgeMs === null || contactAgeMs >= CONTACT_TIMEOUT_MS;
}
