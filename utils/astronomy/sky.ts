import type { Point } from '../geography';
import { DAY, type Span } from '../time';
import { bodiesUp, skyEvents } from './events';
import { feedingPeriods, type FeedingPeriod } from './periods';

export type Sky = {
  /** While the Sun is up. A span that does not begin or end within reach is endless on that side. */
  daylight: Span[];
  periods: FeedingPeriod[];
};

/** The Sun and the feeding periods over a span, and a day beyond each end. */
export function skyOver({ lat, lon }: Point, { start, end }: Span): Sky {
  const events = skyEvents(lat, lon, new Date(start - DAY), new Date(end + DAY));
  const sun = events.filter(({ kind }) => kind === 'sunrise' || kind === 'sunset');
  const upAtFirst = sun.length > 0 ? sun[0].kind === 'sunset' : bodiesUp(lat, lon, start).sun;
  const daylight = upAtFirst ? [{ start: -Infinity, end: Infinity }] : [];
  for (const { kind, time } of sun) {
    if (kind === 'sunrise') daylight.push({ start: time.getTime(), end: Infinity });
    else if (daylight.length > 0) daylight[daylight.length - 1].end = time.getTime();
  }
  return { daylight, periods: feedingPeriods(events) };
}

/** Whether the Sun is up, and when that changes: null if not within a day. */
export function sunFrom(point: Point, now: number): { up: boolean; until: number | null } {
  const sun = skyOver(point, { start: now, end: now }).daylight.find(({ end }) => end > now);
  const up = sun !== undefined && sun.start <= now;
  const until = up ? sun.end : (sun?.start ?? Infinity);
  return { up, until: until === Infinity ? null : until };
}
