import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`. Node reacts only to TZ in the real one.
const { env } = runInThisContext('process');
const originalTimeZone = env.TZ;

/** Switches `Date` to an IANA time zone. Call `restoreTimeZone` after the test. */
export function setTimeZone(timeZone) {
  env.TZ = timeZone;
}

export function restoreTimeZone() {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
}
