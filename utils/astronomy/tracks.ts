import { RADIAN } from '../geography';
import { ARCSECOND, DELTA_T, LUNATION_DAYS, moonLongitudes, sunLongitudes, TURN } from './ecliptic';
import { MOON_DISTANCE, MOON_LATITUDE } from './terms';
import { sumDaily } from './waves';

/** A body's path, as functions of the days since its first sample. */
export type Track = {
  /** Radians west of the observer's meridian, growing without wrapping. */
  hourAngle: (day: number) => number;
  /** The hour angle's mean growth in a day. */
  rate: number;
  sinDeclination: (day: number) => number;
  /** The sine of the centre's geocentric altitude when the upper limb is on the horizon. */
  sinHorizon: (day: number) => number;
};

/** Samples that interpolation needs before and after the days that are read. */
export const MARGIN_DAYS = 3;

const REFRACTION = (34 / 60) * RADIAN;
const SUN_RADIUS = (16 / 60) * RADIAN;
const MOON_RADIUS_KM = 1737.4;
const MOON_MEAN_DISTANCE_KM = 385_000.56;

/** Everett's six-point interpolation, which follows the Moon to under 1″ from daily samples. */
function smooth(samples: Float64Array): (day: number) => number {
  const second = centralDifferences(samples);
  const fourth = centralDifferences(second);
  let [loaded, c0, c1, c2, c3, c4, c5] = [-1, 0, 0, 0, 0, 0, 0];
  return (day) => {
    const i = day | 0;
    if (i !== loaded) {
      // Searches move forward through time, so each day's polynomial is built about once.
      loaded = i;
      const d2 = second[i];
      const d4 = fourth[i];
      c0 = samples[i];
      c4 = d4 / 24;
      c5 = (fourth[i + 1] - d4) / 120;
      c2 = d2 / 2 - c4;
      c3 = (second[i + 1] - d2) / 6 - 5 * c5 - 2 * c4;
      c1 = samples[i + 1] - c0 - c2 - c3 - c4 - c5;
    }
    const p = day - i;
    return c0 + p * (c1 + p * (c2 + p * (c3 + p * (c4 + p * c5))));
  };
}

function centralDifferences(samples: Float64Array): Float64Array {
  const differences = new Float64Array(samples.length);
  for (let i = samples.length - 2; i > 0; i--) {
    differences[i] = samples[i - 1] - 2 * samples[i] + samples[i + 1];
  }
  return differences;
}

/** The Sun's and the Moon's tracks for an observer, from one position a day (Meeus, ch. 12, 13, 22). */
export function tracks(
  lat: number,
  lon: number,
  firstDay: number,
  count: number,
): { sun: Track; moon: Track } {
  const sun = sunLongitudes(firstDay, count);
  const moon = moonLongitudes(firstDay, count);
  const moonLatitude = sumDaily(MOON_LATITUDE, firstDay + DELTA_T, count);
  const moonDistance = sumDaily(MOON_DISTANCE, firstDay + DELTA_T, count);
  const [sunAngle, sunSine, moonAngle, moonSine] = [0, 0, 0, 0].map(() => new Float64Array(count));

  for (let i = 0; i < count; i++) {
    const day = firstDay + i;
    const node = (125.04452 - 0.052953765 * day) * RADIAN;
    const nutation = -17.2 * ARCSECOND * Math.sin(node);
    const tilt = (84_381.448 - 0.00128172 * day + 9.2 * Math.cos(node)) * ARCSECOND;
    const sinTilt = Math.sin(tilt);
    const cosTilt = Math.cos(tilt);
    const sidereal = (280.46061837 + 360.98564736629 * day + lon) * RADIAN + nutation * cosTilt;

    const sunLon = sun[i] + nutation;
    const sinSun = Math.sin(sunLon);
    sunAngle[i] = sidereal - nearest(Math.atan2(sinSun * cosTilt, Math.cos(sunLon)), sunLon);
    sunSine[i] = sinSun * sinTilt;

    const moonLon = moon[i] + nutation;
    const z = Math.sin(moonLatitude[i]);
    const flat = Math.sqrt(1 - z * z);
    const y = flat * Math.sin(moonLon);
    moonAngle[i] =
      sidereal - nearest(Math.atan2(y * cosTilt - z * sinTilt, flat * Math.cos(moonLon)), moonLon);
    moonSine[i] = y * sinTilt + z * cosTilt;
  }

  // Parallax lowers the Moon by the Earth's radius, and its upper limb stands higher by its own.
  const reachKm = 6378.137 * (1 - Math.sin(lat * RADIAN) ** 2 / 298.257) - MOON_RADIUS_KM;
  const moonHorizon = moonDistance.map((km) => reachKm / (MOON_MEAN_DISTANCE_KM + km) - REFRACTION);
  const sunHorizon = Math.sin(-REFRACTION - SUN_RADIUS);
  return {
    sun: {
      hourAngle: smooth(sunAngle),
      rate: TURN,
      sinDeclination: smooth(sunSine),
      sinHorizon: () => sunHorizon,
    },
    moon: {
      hourAngle: smooth(moonAngle),
      rate: TURN * (1 - 1 / LUNATION_DAYS),
      sinDeclination: smooth(moonSine),
      sinHorizon: (day) => {
        const i = day | 0;
        const start = moonHorizon[i];
        return start + (day - i) * (moonHorizon[i + 1] - start);
      },
    },
  };
}

/** The angle, plus the whole turns that bring it nearest to `reference`. */
const nearest = (angle: number, reference: number): number =>
  angle + TURN * Math.round((reference - angle) / TURN);
