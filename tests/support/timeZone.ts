/** Defined by timeZoneEnvironment.js. */
declare const setProcessTimeZone: (timeZone: string) => void;

/** Both offset extremes, a half-hour offset, and daylight saving at 02:00 and at midnight. */
export const TEST_TIME_ZONES = [
  'UTC',
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Changes the device timezone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
