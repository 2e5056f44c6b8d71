import type { Span } from '../time';
import { fromDays, LUNATION_DAYS, moonLongitudes, sunLongitudes, toDays, TURN } from './ecliptic';

/** Turns that the Moon has gained on the Sun, on consecutive days: whole at each new moon. */
function lunations(firstDay: number, count: number): Float64Array {
  const sun = sunLongitudes(firstDay, count);
  return moonLongitudes(firstDay, count).map((moon, day) => (moon - sun[day]) / TURN);
}

const lunationAt = (day: number): number => lunations(day, 1)[0];

/** The phase at `first` and at each 24 hours after it. */
export const dailyPhases = (first: number, count: number): Float64Array =>
  lunations(toDays(first), count).map((turns) => turns - Math.floor(turns));

/** 0 at new moon, 0.5 at full. */
export const moonPhase = (time: Date): number => dailyPhases(time.getTime(), 1)[0];

/** The lit fraction of the disc. */
export const illumination = (phase: number): number => (1 - Math.cos(phase * TURN)) / 2;

export type Syzygy = { kind: 'new' | 'full'; time: number };

/** The exact new and full moons in a span. */
export function syzygies({ start, end }: Span): Syzygy[] {
  const found: Syzygy[] = [];
  const last = 2 * lunationAt(toDays(end));
  let day = toDays(start);
  for (let half = Math.ceil(2 * lunationAt(day)); half < last; half++) {
    // The Moon keeps within 20% of its mean pace, so each step gains at least a factor of five.
    for (let step = Infinity; Math.abs(step) > 1e-4; day += step) {
      step = (half / 2 - lunationAt(day)) * LUNATION_DAYS;
    }
    found.push({ kind: half % 2 === 0 ? 'new' : 'full', time: fromDays(day) });
  }
  return found;
}

const QUARTERS = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const BETWEEN = ['Waxing crescent', 'Waxing gibbous', 'Waning gibbous', 'Waning crescent'];

/** A quarter keeps its name for about 18 hours on either side. */
export function phaseName(phase: number): string {
  const quarter = Math.round(phase * 4);
  return Math.abs(phase - quarter / 4) < 0.025
    ? QUARTERS[quarter % 4]
    : BETWEEN[Math.floor(phase * 4)];
}
