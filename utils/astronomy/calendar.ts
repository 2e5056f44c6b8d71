import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Point } from '../geography';
import { DAY, daySpan, HOUR, type CalendarDate, type Span } from '../time';
import { skyEvents, type SkyEvent } from './events';
import { around, feedingPeriods, overlaps, type FeedingPeriod } from './periods';
import { dailyPhases, syzygies, type Syzygy } from './phase';

export type CalendarDay = Span & {
  date: CalendarDate;
  /** At midday. */
  moonPhase: number;
  /** The exact new or full moon, on the day that has one. */
  syzygy: Syzygy | null;
  /** A list, since a day may have no moonrise, or two. */
  events: SkyEvent[];
  majors: FeedingPeriod[];
  minors: FeedingPeriod[];
  rating: number;
};

/** The sky on each of a run of consecutive days in the device's zone. */
export function calendarDays({ lat, lon }: Point, dates: CalendarDate[]): CalendarDay[] {
  const spans = dates.map(daySpan);
  const [start, end] = [spans[0].start, spans[spans.length - 1].end];
  const allEvents = skyEvents(lat, lon, new Date(start), new Date(end));
  const phases = dailyPhases(start + DAY / 2, dates.length);
  const moons = syzygies({ start: start - 3 * DAY, end: end + 3 * DAY }).map((syzygy) => ({
    syzygy,
    index: differenceInCalendarDays(syzygy.time, start),
  }));

  let next = 0;
  return spans.map((span, index) => {
    const first = next;
    while (next < allEvents.length && allEvents[next].time.getTime() < span.end) next++;
    const events = allEvents.slice(first, next);
    const periods = feedingPeriods(events);
    const majors = periods.filter(({ kind }) => kind === 'major');
    const minors = periods.filter(({ kind }) => kind === 'minor');
    const twilights = events
      .filter(({ kind }) => kind === 'sunrise' || kind === 'sunset')
      .map(({ time }) => around(time.getTime(), HOUR));
    const atTwilight = (period: Span): boolean =>
      twilights.some((twilight) => overlaps(period, twilight));
    const points = [
      moons.some((moon) => Math.abs(moon.index - index) <= 2),
      majors.some(atTwilight),
      minors.some(atTwilight),
    ];
    return {
      ...span,
      date: dates[index],
      moonPhase: phases[index],
      syzygy: moons.find((moon) => moon.index === index)?.syzygy ?? null,
      events,
      majors,
      minors,
      rating: 1 + points.filter(Boolean).length,
    };
  });
}
