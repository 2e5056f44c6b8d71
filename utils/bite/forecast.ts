import { moonPhase } from '../astronomy';
import type { Species } from '../content/species';
import { roundTo } from '../numbers';
import { pressureChange } from '../weather/pressure';
import { hourAt, isUsable, type WeatherHour, type WeatherSnapshot } from '../weather/snapshot';
import * as score from './scores';

const WEIGHTS = {
  'pressure-trend': 0.25,
  'pressure-level': 0.1,
  moon: 0.15,
  wind: 0.15,
  water: 0.15,
  air: 0.05,
  season: 0.15,
};

export type FactorId = keyof typeof WEIGHTS;

/** An unknown factor has no score and no share: its weight goes to the others. */
export type Factor = { id: FactorId; score: number | null; share: number };

export type BiteInput = {
  lat: number;
  species: Species;
  snapshot: WeatherSnapshot | null;
  manualWaterTempC: number | null;
  now: number;
};

export type Grade = 'Poor' | 'Fair' | 'Good' | 'Excellent';

export type Bite = {
  time: number;
  index: number;
  grade: Grade;
  factors: Factor[];
  phase: number;
  /** Null when the index rests on moon and season alone. */
  hour: WeatherHour | null;
  pressureChangeHpa: number | null;
  waterTempC: number | null;
};

export const gradeOf = (index: number): Grade =>
  index < 30 ? 'Poor' : index < 60 ? 'Fair' : index < 80 ? 'Good' : 'Excellent';

const ifKnown = (
  value: number | null | undefined,
  rate: (value: number) => number | null,
): number | null => (value == null ? null : rate(value));

/** The activity index at `time`, from what is known now. */
export function biteAt(input: BiteInput, time: number = input.now): Bite {
  const { lat, species, now } = input;
  const snapshot = input.snapshot && isUsable(input.snapshot, now) ? input.snapshot : null;
  const hour = snapshot && hourAt(snapshot, time);
  const pressureChangeHpa = (snapshot && hour && pressureChange(snapshot, hour)?.hpa) ?? null;
  const waterTempC = hour && (hour.waterTempC ?? input.manualWaterTempC);
  const phase = moonPhase(new Date(time));

  const scores: Record<FactorId, number | null> = {
    'pressure-trend': ifKnown(pressureChangeHpa, score.pressureTrendScore),
    'pressure-level': ifKnown(hour?.pressureHpa, score.pressureLevelScore),
    moon: score.moonScore(phase),
    wind: ifKnown(hour?.windMs, (speed) => score.windScore(speed, hour?.windDirDeg ?? null)),
    water: ifKnown(waterTempC, (celsius) => score.waterScore(celsius, species)),
    air: ifKnown(hour?.tempC, (celsius) => score.airScore(celsius, species)),
    season: score.seasonScore(new Date(time).getMonth(), lat, species),
  };
  const ids = Object.keys(WEIGHTS) as FactorId[];
  const weightOf = (id: FactorId): number => (scores[id] === null ? 0 : WEIGHTS[id]);
  const knownWeight = ids.reduce((sum, id) => sum + weightOf(id), 0);
  const factors = ids.map((id) => ({ id, score: scores[id], share: weightOf(id) / knownWeight }));
  const index = roundTo(100 * factors.reduce((sum, f) => sum + f.share * (f.score ?? 0), 0), 0);
  return {
    time,
    index,
    grade: gradeOf(index),
    factors,
    phase,
    hour,
    pressureChangeHpa,
    waterTempC,
  };
}
