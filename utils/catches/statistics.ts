import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { DAY } from '../time';
import type { Catch } from './catch';

export type SpeciesTally = { species: string; count: number; largest: Catch };
export type MonthTally = { start: number; count: number };

export const PERIODS = [
  { value: 'all', label: 'All time' },
  { value: 'week', label: 'Last 7 days' },
  { value: 'month', label: 'Last 30 days' },
  { value: 'year', label: 'This year' },
  { value: 'lastYear', label: 'Last year' },
] as const;

export type Period = (typeof PERIODS)[number]['value'];

/** An empty species or spot means any. */
export type CatchFilter = { species: string; spotId: string; period: Period };

function periodBounds(period: Period, now: number): [number, number] {
  const year = startOfYear(now).getTime();
  if (period === 'lastYear') return [startOfYear(year - 1).getTime(), year];
  return [{ all: -Infinity, week: now - 7 * DAY, month: now - 30 * DAY, year }[period], Infinity];
}

export function filterCatches(
  catches: Catch[],
  { species, spotId, period }: CatchFilter,
  now: number,
): Catch[] {
  const [start, end] = periodBounds(period, now);
  return catches.filter(
    (fish) =>
      (!species || fish.species === species) &&
      (!spotId || fish.spotId === spotId) &&
      fish.caughtAt >= start &&
      fish.caughtAt < end,
  );
}

/** The longer fish is the larger, and weight decides between equal or unknown lengths. */
const isLarger = (a: Catch, b: Catch): boolean =>
  ((a.lengthCm ?? 0) - (b.lengthCm ?? 0) || (a.weightKg ?? 0) - (b.weightKg ?? 0)) > 0;

export function tallySpecies(catches: Catch[]): SpeciesTally[] {
  const tallies = new Map<string, SpeciesTally>();
  for (const fish of catches) {
    const tally = tallies.get(fish.species);
    if (!tally) tallies.set(fish.species, { species: fish.species, count: 1, largest: fish });
    else {
      tally.count++;
      if (isLarger(fish, tally.largest)) tally.largest = fish;
    }
  }
  return [...tallies.values()].sort((a, b) => b.count - a.count);
}

/** Twelve months that end with the newest catch. The catches must be newest first. */
export function tallyMonths(catches: Catch[]): MonthTally[] {
  if (catches.length === 0) return [];
  const newest = startOfMonth(catches[0].caughtAt);
  let next = 0;
  return Array.from({ length: 12 }, (_, back) => {
    const [start, first] = [startOfMonth(addMonths(newest, -back)).getTime(), next];
    while (next < catches.length && catches[next].caughtAt >= start) next++;
    return { start, count: next - first };
  }).reverse();
}
