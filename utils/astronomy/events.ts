import { fromDays, toDays } from './ecliptic';
import { findPassages, heightAbove, type Passage } from './passages';
import { MARGIN_DAYS, tracks } from './tracks';

export type SkyEvent = {
  kind: 'sunrise' | 'sunset' | 'moonrise' | 'moonset' | 'transit' | 'underfoot';
  time: Date;
};

type Kinds = Partial<Record<Passage, SkyEvent['kind']>>;
type Found = { kind: SkyEvent['kind']; time: number };

const SUN: Kinds = { rise: 'sunrise', set: 'sunset' };
const MOON: Kinds = { rise: 'moonrise', set: 'moonset', upper: 'transit', lower: 'underfoot' };

/** The search for brackets reaches up to a day and a half beyond the range. */
const PADDING_DAYS = MARGIN_DAYS + 1;

/** What the Sun and Moon do from `from` until just before `to`, in time order. */
export function skyEvents(lat: number, lon: number, from: Date, to: Date): SkyEvent[] {
  const [start, end] = [from.getTime(), to.getTime()];
  if (!(Math.abs(lat) <= 90) || !Number.isFinite(lon + start + end)) {
    throw new RangeError(
      'The sky needs a latitude from -90 to 90, a longitude and two valid dates.',
    );
  }
  if (end <= start) return [];

  const origin = Math.floor(toDays(start)) - PADDING_DAYS;
  const [first, last] = [toDays(start) - origin, toDays(end) - origin];
  const { sun, moon } = tracks(lat, lon, origin, Math.ceil(last) + PADDING_DAYS + 1);

  const found: Found[] = [];
  const keep =
    (kinds: Kinds) =>
    (passage: Passage, day: number): void => {
      const kind = kinds[passage];
      if (!kind) return;
      const time = fromDays(origin + day);
      if (time >= start && time < end) found.push({ kind, time });
    };
  findPassages(sun, lat, first, last, keep(SUN));
  findPassages(moon, lat, first, last, keep(MOON));
  return found
    .sort((a, b) => (a.time < b.time ? -1 : 1))
    .map(({ kind, time }) => ({ kind, time: new Date(time) }));
}

/** Which bodies are above the horizon, for telling a polar day from a polar night. */
export function bodiesUp(lat: number, lon: number, time: number): { sun: boolean; moon: boolean } {
  const { sun, moon } = tracks(lat, lon, toDays(time) - MARGIN_DAYS, 2 * MARGIN_DAYS + 1);
  return {
    sun: heightAbove(sun, lat)(MARGIN_DAYS) > 0,
    moon: heightAbove(moon, lat)(MARGIN_DAYS) > 0,
  };
}
