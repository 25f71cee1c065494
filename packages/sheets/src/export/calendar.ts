import { daysAfter, type Deadline } from '@grain/ledger';
import { strToU8 } from 'fflate';
import ICAL from 'ical.js';

export const CALENDAR_TYPE = 'text/calendar';

/** An all-day event begins at midnight, so these ring at 8 in the morning. */
const REMINDERS: Record<Deadline['kind'], string> = {
  delivery: '-P6DT16H',
  price: '-P6DT16H',
  check: 'PT8H',
};

function component(
  name: string,
  properties: Record<string, string | ICAL.Time | ICAL.Duration>,
): ICAL.Component {
  const made = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) made.addPropertyWithValue(key, value);
  return made;
}

/** The deadlines as all-day events. Calendars get shared, so it holds no price or dollars. */
export function writeCalendar(deadlines: Deadline[], farmId: string, now: Date): Uint8Array {
  const calendar = component('vcalendar', { version: '2.0', prodid: '-//Grain Tickets//Deadlines//EN' });
  for (const { id, kind, day, task } of deadlines) {
    // The library leaves a carriage return as it is, and a calendar may not hold any control character.
    const summary = task.replace(/\p{Cc}+/gu, ' ');
    const event = component('vevent', {
      uid: `${id}@${farmId}`,
      dtstamp: ICAL.Time.fromJSDate(now, true),
      dtstart: ICAL.Time.fromDateString(day),
      dtend: ICAL.Time.fromDateString(daysAfter(day, 1)),
      summary,
      transp: 'TRANSPARENT',
    });
    const trigger = ICAL.Duration.fromString(REMINDERS[kind]);
    event.addSubcomponent(component('valarm', { action: 'DISPLAY', description: summary, trigger }));
    calendar.addSubcomponent(event);
  }
  return strToU8(`${calendar.toString()}\r\n`);
}
