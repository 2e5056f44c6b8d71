import { RADIAN } from '../geography';
import type { Track } from './tracks';

export type Passage = 'rise' | 'set' | 'upper' | 'lower';

/** A search stops once its step is this small, in days; what then remains is under a second. */
const LAST_STEP = 2e-4;
const MOST_STEPS = 40;

/** How far the body stands above its rising altitude, as a difference of sines. */
export function heightAbove(track: Track, lat: number): (day: number) => number {
  const { hourAngle, sinDeclination, sinHorizon } = track;
  const sinLat = Math.sin(lat * RADIAN);
  const cosLat = Math.cos(lat * RADIAN);
  return (day) => {
    const sine = sinDeclination(day);
    return (
      sinLat * sine +
      cosLat * Math.sqrt(1 - sine * sine) * Math.cos(hourAngle(day)) -
      sinHorizon(day)
    );
  };
}

/**
 * Reports each meridian and horizon crossing from `first` to `last`, and some just outside.
 * Between two extremes of altitude there is at most one rise or set, so the extremes are the
 * brackets, and a body that only grazes the horizon is not missed.
 */
export function findPassages(
  track: Track,
  lat: number,
  first: number,
  last: number,
  report: (passage: Passage, day: number) => void,
): void {
  const { hourAngle, sinDeclination, rate } = track;
  const height = heightAbove(track, lat);
  const tanLat = Math.tan(lat * RADIAN);

  let turn = Math.floor(hourAngle(first) / Math.PI) - 1;

  let before = -Infinity;
  let heightBefore = NaN;
  let meridian = first + (turn * Math.PI - hourAngle(first)) / rate;
  for (; before < last; turn++, meridian += Math.PI / rate) {
    // Each step gains a factor of 100. Three leave no trace of where the range began.
    for (let step = 0; step < 3; step++) meridian += (turn * Math.PI - hourAngle(meridian)) / rate;
    const upper = (turn & 1) === 0;
    report(upper ? 'upper' : 'lower', meridian);

    // A changing declination moves the extreme off the meridian: sin H = δ′(tan φ − tan δ cos H)/H′.
    // Within a degree of a pole there may be no extreme, and the flattest point serves.
    const sine = sinDeclination(meridian);
    const cosine = Math.sqrt(1 - sine * sine);
    const drift = (sinDeclination(meridian + 0.01) - sine) / (0.01 * cosine * rate);
    const lean = drift * ((upper ? tanLat : -tanLat) - sine / cosine);
    const extreme = meridian + Math.asin(lean > 1 ? 1 : lean < -1 ? -1 : lean) / rate;
    const heightNow = height(extreme);

    if (heightBefore * heightNow < 0) {
      report(
        heightNow > 0 ? 'rise' : 'set',
        crossing(height, before, heightBefore, extreme, heightNow),
      );
    }
    before = extreme;
    heightBefore = heightNow;
  }
}

/** The zero between two extremes: a guess from half a cosine, then secant steps kept in bracket. */
function crossing(
  height: (day: number) => number,
  early: number,
  atEarly: number,
  late: number,
  atLate: number,
): number {
  const swing = (atEarly - atLate) / 2;
  const pace = Math.PI / (late - early);
  const angle = Math.acos(1 - atEarly / swing);
  let day = early + angle / pace;
  let slope = -swing * pace * Math.sin(angle);
  let value = height(day);
  for (let step = 0; step < MOST_STEPS; step++) {
    if (value * atEarly > 0) early = day;
    else late = day;
    let next = day - value / slope;
    if (!(next >= early && next <= late)) next = (early + late) / 2;
    if (next - day < LAST_STEP && day - next < LAST_STEP) return next;
    const nextValue = height(next);
    slope = (nextValue - value) / (next - day);
    day = next;
    value = nextValue;
  }
  return day;
}
