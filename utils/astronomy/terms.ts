import { RADIAN } from '../geography';
import type { Wave } from './waves';

// Coefficients: Meeus, Astronomical Algorithms (2nd ed.), chapter 47 for the Moon (ELP-2000/82)
// and appendix III for the Earth (VSOP87). Terms under about 1.5″ are left out.

const CENTURY = 36_525;
const MILLENNIUM = 10 * CENTURY;
const MICRODEGREE = 1e-6 * RADIAN;
const COSINE = Math.PI / 2;

/** Degrees at J2000 and per century. */
type Argument = [number, number];

export const MOON_MEAN_LONGITUDE: Argument = [218.3164477, 481267.88123421];

/** Elongation, the Sun's anomaly, the Moon's anomaly, and its argument of latitude. */
const ARGUMENTS: Argument[] = [
  [297.8501921, 445267.1114034],
  [357.5291092, 35999.0502909],
  [134.9633964, 477198.8675055],
  [93.272095, 483202.0175233],
];

const wave = (amplitude: number, [epoch, perCentury]: Argument, shift = 0): Wave => ({
  amplitude,
  phase: epoch * RADIAN + shift,
  rate: (perCentury * RADIAN) / CENTURY,
});

/** A row is a multiple of each of the four arguments, then the amplitude. */
const lunar = (rows: number[][], unit: number, shift = 0): Wave[] =>
  rows.map((row) => {
    const sum = (part: 0 | 1): number =>
      ARGUMENTS.reduce((total, argument, i) => total + row[i] * argument[part], 0);
    return wave(row[4] * unit, [sum(0), sum(1)], shift);
  });

/** A row is an amplitude in 1e-8 radians, a phase, and a rate per millennium, of a cosine. */
const solar = (rows: number[][]): Wave[] =>
  rows.map(([amplitude, phase, rate]) => ({
    amplitude: amplitude * 1e-8,
    phase: phase + COSINE,
    rate: rate / MILLENNIUM,
  }));

// prettier-ignore
export const MOON_LONGITUDE: Wave[] = [
  ...lunar([
    [0, 0, 1, 0, 6288774], [2, 0, -1, 0, 1274027], [2, 0, 0, 0, 658314], [0, 0, 2, 0, 213618],
    [0, 1, 0, 0, -185116], [0, 0, 0, 2, -114332], [2, 0, -2, 0, 58793], [2, -1, -1, 0, 57066],
    [2, 0, 1, 0, 53322], [2, -1, 0, 0, 45758], [0, 1, -1, 0, -40923], [1, 0, 0, 0, -34720],
    [0, 1, 1, 0, -30383], [2, 0, 0, -2, 15327], [0, 0, 1, 2, -12528], [0, 0, 1, -2, 10980],
    [4, 0, -1, 0, 10675], [0, 0, 3, 0, 10034], [4, 0, -2, 0, 8548], [2, 1, -1, 0, -7888],
    [2, 1, 0, 0, -6766], [1, 0, -1, 0, -5163], [1, 1, 0, 0, 4987], [2, -1, 1, 0, 4036],
    [2, 0, 2, 0, 3994], [4, 0, 0, 0, 3861], [2, 0, -3, 0, 3665], [0, 1, -2, 0, -2689],
    [2, 0, -1, 2, -2602], [2, -1, -2, 0, 2390], [1, 0, 1, 0, -2348], [2, -2, 0, 0, 2236],
    [0, 1, 2, 0, -2120], [0, 2, 0, 0, -2069], [2, -2, -1, 0, 2048], [2, 0, 1, -2, -1773],
    [2, 0, 0, 2, -1595], [4, -1, -1, 0, 1215], [0, 0, 2, 2, -1110], [3, 0, -1, 0, -892],
    [2, 1, 1, 0, -810], [4, -1, -2, 0, 759], [0, 2, -1, 0, -713], [2, 2, -1, 0, -700],
    [2, 1, -2, 0, 691], [2, -1, 0, -2, 596], [4, 0, 1, 0, 549], [0, 0, 4, 0, 537],
    [4, -1, 0, 0, 520], [1, 0, -2, 0, -487],
  ], MICRODEGREE),
  wave(3958 * MICRODEGREE, [119.75, 131.849]), // Venus
  wave(1962 * MICRODEGREE, [125.0443527, -1934.13628909]), // the Earth's flattening
];

// prettier-ignore
export const MOON_LATITUDE: Wave[] = [
  ...lunar([
    [0, 0, 0, 1, 5128122], [0, 0, 1, 1, 280602], [0, 0, 1, -1, 277693], [2, 0, 0, -1, 173237],
    [2, 0, -1, 1, 55413], [2, 0, -1, -1, 46271], [2, 0, 0, 1, 32573], [0, 0, 2, 1, 17198],
    [2, 0, 1, -1, 9266], [0, 0, 2, -1, 8822], [2, -1, 0, -1, 8216], [2, 0, -2, -1, 4324],
    [2, 0, 1, 1, 4200], [2, 1, 0, -1, -3359], [2, -1, -1, 1, 2463], [2, -1, 0, 1, 2211],
    [2, -1, -1, -1, 2065], [0, 1, -1, -1, -1870], [4, 0, -1, -1, 1828], [0, 1, 0, 1, -1794],
    [0, 0, 0, 3, -1749], [0, 1, -1, 1, -1565], [1, 0, 0, 1, -1491], [0, 1, 1, 1, -1475],
    [0, 1, 1, -1, -1410], [0, 1, 0, -1, -1344], [1, 0, 0, -1, -1335], [0, 0, 3, 1, 1107],
    [4, 0, 0, -1, 1021], [4, 0, -1, 1, 833], [0, 0, 1, -3, 777], [4, 0, -2, 1, 671],
    [2, 0, 0, -3, 607], [2, 0, 2, -1, 596], [2, -1, 1, -1, 491], [2, 0, -2, 1, -451],
    [0, 0, 3, -1, 439], [2, 0, 2, 1, 422], [2, 0, -3, -1, 421],
  ], MICRODEGREE),
  wave(-2235 * MICRODEGREE, MOON_MEAN_LONGITUDE),
];

/** Kilometres from the mean distance. Only parallax needs it, where 110 km is 1″. */
// prettier-ignore
export const MOON_DISTANCE: Wave[] = lunar([
  [0, 0, 1, 0, -20905], [2, 0, -1, 0, -3699], [2, 0, 0, 0, -2956], [0, 0, 2, 0, -570],
  [2, 0, -2, 0, 246], [2, -1, 0, 0, -205], [2, 0, 1, 0, -171], [2, -1, -1, 0, -152],
], 1, COSINE);

// prettier-ignore
export const SUN_LONGITUDE: Wave[] = solar([
  [3341656, 4.6692568, 6283.07585], [34894, 4.6261, 12566.1517], [3497, 2.7441, 5753.3849],
  [3418, 2.8289, 3.5231], [3136, 3.6277, 77713.7715], [2676, 4.4181, 7860.4194],
  [2343, 6.1352, 3930.2097], [1324, 0.7425, 11506.7698], [1273, 2.0371, 529.691],
  [1199, 1.1096, 1577.3435], [990, 5.233, 5884.927], [902, 2.045, 26.298],
  [857, 3.508, 398.149], [780, 1.179, 5223.694], [753, 2.533, 5507.553],
]);

/** Terms of the Sun's longitude that grow with time, per millennium. */
export const SUN_LONGITUDE_DRIFT: Wave[] = solar([
  [206059, 2.678235, 6283.07585],
  [4303, 2.6351, 12566.1517],
]);
