import { RADIAN } from '../geography';
import { DAY } from '../time';
import { MOON_LONGITUDE, MOON_MEAN_LONGITUDE, SUN_LONGITUDE, SUN_LONGITUDE_DRIFT } from './terms';
import { sumDaily } from './waves';

const J2000 = Date.UTC(2000, 0, 1, 12);

export const TURN = 2 * Math.PI;
export const LUNATION_DAYS = 29.530589;
export const ARCSECOND = RADIAN / 3600;

/** Terrestrial time runs about 69 s ahead of the clock. Each second of error moves the Moon 0.5″. */
export const DELTA_T = 69 / 86_400;

/** "Days", throughout this folder, are days of universal time since J2000. */
export const toDays = (time: number): number => (time - J2000) / DAY;

export const fromDays = (days: number): number => Math.round(days * 86_400) * 1000 + J2000;

/** The Moon's ecliptic longitude on consecutive days, in radians that keep growing. */
export function moonLongitudes(firstDay: number, count: number): Float64Array {
  const [epoch, rate] = MOON_MEAN_LONGITUDE;
  const longitudes = sumDaily(MOON_LONGITUDE, firstDay + DELTA_T, count);
  for (let day = 0; day < count; day++) {
    const centuries = (firstDay + DELTA_T + day) / 36_525;
    longitudes[day] += (epoch + centuries * (rate - 0.0015786 * centuries)) * RADIAN;
  }
  return longitudes;
}

/** The Sun's likewise: opposite the Earth's, less aberration. */
export function sunLongitudes(firstDay: number, count: number): Float64Array {
  const epoch = 1.75347046 + Math.PI - 20.5 * ARCSECOND;
  const longitudes = sumDaily(SUN_LONGITUDE, firstDay + DELTA_T, count);
  const drift = sumDaily(SUN_LONGITUDE_DRIFT, firstDay + DELTA_T, count);
  for (let day = 0; day < count; day++) {
    const millennia = (firstDay + DELTA_T + day) / 365_250;
    longitudes[day] += epoch + millennia * (6283.31966747 + drift[day] + 0.00052919 * millennia);
  }
  return longitudes;
}
