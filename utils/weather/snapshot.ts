import { distanceM, type Point } from '../geography';
import { roundTo } from '../numbers';
import { HOUR, MINUTE } from '../time';

/** Null means that the source did not say, which is never the same as 0. */
export type WeatherHour = {
  time: number;
  tempC: number | null;
  pressureHpa: number | null;
  windMs: number | null;
  windDirDeg: number | null;
  humidity: number | null;
  waterTempC: number | null;
  gustMs: number | null;
  rainMm: number | null;
  /** The WMO's code for the sky. */
  weatherCode: number | null;
};

/** The hours are in time order and may have gaps. */
export type WeatherSnapshot = Point & { id: string; fetchedAt: number; hours: WeatherHour[] };

type Dated = Pick<WeatherSnapshot, 'fetchedAt'>;

const REFRESH_AFTER = 30 * MINUTE;
export const STALE_AFTER = 6 * HOUR;
const EXPIRES_AFTER = 72 * HOUR;

/** A position to two decimals, about a kilometre: all that weather ever knows of a place. */
export function weatherCell({ lat, lon }: Point): Point & { id: string } {
  const rounded = { lat: roundTo(lat, 2), lon: roundTo(lon, 2) };
  return { ...rounded, id: `${rounded.lat},${rounded.lon}` };
}

/** A snapshot from the future means that the clock was set back, and its true age is unknown. */
export const isFromFuture = (snapshot: Dated, now: number): boolean =>
  snapshot.fetchedAt - now > 5 * MINUTE;

export const isOlderThan = (limit: number, snapshot: Dated, now: number): boolean =>
  now - snapshot.fetchedAt > limit || isFromFuture(snapshot, now);

/** Young enough to need no refreshing. */
export const isFresh = (snapshot: Dated, now: number): boolean =>
  !isOlderThan(REFRESH_AFTER, snapshot, now);

/** A row with none of these is no weather, whatever else it holds. */
export const hasWeather = ({ pressureHpa, windMs, tempC }: WeatherHour): boolean =>
  pressureHpa !== null || windMs !== null || tempC !== null;

/** How far from the point its weather was fetched, or null where that is the point's own. */
export const borrowedM = (snapshot: WeatherSnapshot, point: Point): number | null =>
  snapshot.id === weatherCell(point).id ? null : distanceM(point, snapshot);

/** The latest row at or before the time, if it is less than an hour old. */
export const hourAt = ({ hours }: WeatherSnapshot, time: number): WeatherHour | null =>
  hours.findLast((hour) => hour.time <= time && time - hour.time < HOUR) ?? null;

export const isExpired = (snapshot: Dated, now: number): boolean =>
  now - snapshot.fetchedAt > EXPIRES_AFTER;

export const isUsable = (snapshot: WeatherSnapshot, now: number): boolean =>
  !isExpired(snapshot, now) && hourAt(snapshot, now) !== null;

/** When the snapshot expires or runs out of rows, whichever is first. */
export const usableUntil = ({ fetchedAt, hours }: WeatherSnapshot): number =>
  Math.min(fetchedAt + EXPIRES_AFTER, (hours[hours.length - 1]?.time ?? 0) + HOUR);

/** The rows of the 72 hours that begin with the current one. */
export function listedHours(snapshot: WeatherSnapshot, now: number): WeatherHour[] {
  const start = hourAt(snapshot, now)?.time ?? now;
  return snapshot.hours.filter(({ time }) => time >= start && time < start + 72 * HOUR);
}
