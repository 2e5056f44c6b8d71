import type { Point } from '../geography';
import { DAY, HOUR, type Span } from '../time';
import { skyEvents, type SkyEvent } from './events';

export type FeedingPeriod = Span & { kind: 'major' | 'minor' };

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const around = (time: number, reach: number): Span => ({
  start: time - reach,
  end: time + reach,
});

export function feedingPeriods(events: SkyEvent[]): FeedingPeriod[] {
  return events.flatMap(({ kind, time }): FeedingPeriod[] => {
    if (kind === 'sunrise' || kind === 'sunset') return [];
    return kind === 'transit' || kind === 'underfoot'
      ? [{ kind: 'major', ...around(time.getTime(), HOUR) }]
      : [{ kind: 'minor', ...around(time.getTime(), HOUR / 2) }];
  });
}

/** The periods in progress or starting within two days, soonest first. */
export function comingPeriods({ lat, lon }: Point, now: number): FeedingPeriod[] {
  const events = skyEvents(lat, lon, new Date(now - HOUR), new Date(now + 2 * DAY));
  return feedingPeriods(events).filter(({ end }) => end > now);
}
