/** Excel keeps a date as a count of days. No time zone comes into it. */
const SERIAL_OF_1970 = 25569;
const DAY_MS = 86_400_000;

/** Undefined for a number too large to be a day. */
export function dayOfSerial(serial: number): string | undefined {
  const moment = new Date(Math.round((serial - SERIAL_OF_1970) * DAY_MS));
  return (moment.toJSON() as string | null)?.slice(0, 10);
}
