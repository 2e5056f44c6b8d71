import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { Formats } from './formats';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970, `end` excluded. */
export type Span = { start: number; end: number };

/** `YYYY-MM-DD`: a day on the wall calendar, the same in every time zone. */
export type CalendarDate = string;

export const calendarDate = (time: number | Date): CalendarDate => format(time, 'yyyy-MM-dd');

/** The day in the device's zone, which is 23 or 25 hours long at a clock change. */
export function daySpan(date: CalendarDate): Span {
  const start = parseISO(date);
  return { start: start.getTime(), end: startOfDay(addDays(start, 1)).getTime() };
}

type ClockFormat = Pick<Formats, 'hour12'>;

/** Cut to the minute, as a clock shows it. */
export const clockText = (time: number, { hour12 }: ClockFormat): string =>
  format(time, hour12 ? 'h:mm\u00a0a' : 'HH:mm');

/** Sky times carry seconds, so they are rounded to the minute, though never into the next day. */
export function skyClockText(time: number, formats: ClockFormat): string {
  const rounded = time + MINUTE / 2;
  return clockText(isSameDay(rounded, time) ? rounded : time, formats);
}

export const dayText = (time: number): string => format(time, 'EEE d MMM yyyy');

export const momentText = (time: number, formats: ClockFormat): string =>
  `${format(time, 'd MMM yyyy')}, ${clockText(time, formats)}`;

export const spanText = ({ start, end }: Span, formats: ClockFormat): string =>
  `${skyClockText(start, formats)}–${skyClockText(end, formats)}`;

export function relativeDayText(time: number, now: number): string {
  const days = differenceInCalendarDays(time, now);
  return ['yesterday', 'today', 'tomorrow'][days + 1] ?? format(time, 'EEE d MMM');
}

export function ageText(age: number): string {
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < 2 * DAY) return `${Math.floor(age / HOUR)} h ago`;
  return `${Math.floor(age / DAY)} days ago`;
}
