import { runInThisContext } from 'node:vm';

/** Sets the IANA time zone of `Date` until the current test ends. */
export function setTimeZone(timeZone: string): void {
  // Jest gives tests a copy of process.env, and only the original resets Node's time zone cache.
  const hostProcess = runInThisContext('process') as NodeJS.Process;
  hostProcess.env.TZ = timeZone;
}
