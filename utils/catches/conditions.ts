import * as v from 'valibot';
import { between, orNull, POINT, Time } from '../schema';

/** The weather of a catch's hour and place, with all that it takes to work out an index again. */
export const ConditionsSchema = v.object({
  /** Where the fish was caught, to about a kilometre. */
  ...POINT,
  /** How far from there the weather was forecast for. */
  awayM: v.number(),
  hourStart: Time,
  /** Null for a fish that the species table lacks. */
  index: orNull(between(0, 100)),
  tempC: orNull(v.number()),
  pressureHpa: orNull(v.number()),
  pressureChangeHpa: orNull(v.number()),
  windMs: orNull(v.number()),
  windDirDeg: orNull(v.number()),
  waterTempC: orNull(v.number()),
});

export type Conditions = v.InferOutput<typeof ConditionsSchema>;
