import * as v from 'valibot';
import { between, orNull } from '../schema';

/** The weather of a catch's hour and place, and the index for its species. */
export const ConditionsSchema = v.object({
  index: between(0, 100),
  tempC: orNull(v.number()),
  pressureHpa: orNull(v.number()),
  pressureChangeHpa: orNull(v.number()),
  windMs: orNull(v.number()),
  windDirDeg: orNull(v.number()),
});

export type Conditions = v.InferOutput<typeof ConditionsSchema>;
