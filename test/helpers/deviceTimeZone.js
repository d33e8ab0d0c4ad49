import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of process.env, and Node changes its time zone only when the real one is written.
const { env } = runInThisContext("process");
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setDeviceTimeZone(initialTimeZone));

/** Sets the IANA time zone of `Date` until the current test ends. */
export function setDeviceTimeZone(timeZone) {
  env.TZ = timeZone;
}
