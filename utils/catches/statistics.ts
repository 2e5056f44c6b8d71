import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { trendOf } from '../weather/pressure';
import { OTHER, type Catch } from './catch';
import { countSince, kindOf, yearsOf } from './filter';

/** `longest` and `heaviest` are one fish unless another beats it by the other measure. */
export type KindTally = { kind: string; count: number; longest: Catch; heaviest: Catch };

/** `months` has twelve counts, from January. */
export type YearTally = { year: number; months: number[] };

/** Most caught first. This is the one pass over the catches before Stats is first drawn. */
export function tallySpecies(catches: Catch[]): KindTally[] {
  const tallies = new Map<string, KindTally & { cm: number; kg: number }>();
  for (let i = 0; i < catches.length; i++) {
    const fish = catches[i];
    const kind = fish.species === OTHER ? kindOf(fish) : fish.species;
    const cm = fish.lengthCm ?? 0;
    const kg = fish.weightKg ?? 0;
    const tally = tallies.get(kind);
    if (!tally) {
      tallies.set(kind, { kind, count: 1, longest: fish, heaviest: fish, cm, kg });
      continue;
    }
    tally.count++;
    if (cm > tally.cm || (cm === tally.cm && kg > (tally.longest.weightKg ?? 0))) {
      tally.longest = fish;
      tally.cm = cm;
    }
    if (kg > tally.kg || (kg === tally.kg && cm > (tally.heaviest.lengthCm ?? 0))) {
      tally.heaviest = fish;
      tally.kg = kg;
    }
  }
  return [...tallies.values()].sort((a, b) => b.count - a.count);
}

/** Each year that has a catch, newest first, as the catches must be. */
export const tallyMonths = (catches: Catch[]): YearTally[] =>
  yearsOf(catches).map((start) => {
    const since = Array.from({ length: 13 }, (_, month) =>
      countSince(catches, startOfMonth(addMonths(start, month)).getTime()),
    );
    return {
      year: start.getFullYear(),
      months: since.slice(1).map((later, month) => since[month] - later),
    };
  });

export type ConditionTally = {
  pressure: Record<ReturnType<typeof trendOf>, number>;
  wind: Record<'light' | 'moderate' | 'strong', number>;
  time: Record<'morning' | 'afternoon' | 'evening' | 'night', number>;
  withWeather: number;
};

/** Light is up to Beaufort 2, and strong is from Beaufort 5. */
const windForce = (speedMs: number): keyof ConditionTally['wind'] =>
  speedMs < 3.4 ? 'light' : speedMs < 8 ? 'moderate' : 'strong';

const partOfDay = (hour: number): keyof ConditionTally['time'] =>
  hour < 5 || hour >= 22 ? 'night' : hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening';

export function tallyConditions(catches: Catch[]): ConditionTally {
  const tally = {
    pressure: { falling: 0, steady: 0, rising: 0 },
    wind: { light: 0, moderate: 0, strong: 0 },
    time: { morning: 0, afternoon: 0, evening: 0, night: 0 },
    withWeather: 0,
  };
  const clock = new Date(0);
  for (const { caughtAt, conditions } of catches) {
    clock.setTime(caughtAt);
    tally.time[partOfDay(clock.getHours())]++;
    if (!conditions) continue;
    const { pressureChangeHpa, windMs } = conditions;
    tally.withWeather++;
    if (pressureChangeHpa !== null) tally.pressure[trendOf(pressureChangeHpa)]++;
    if (windMs !== null) tally.wind[windForce(windMs)]++;
  }
  return tally;
}
