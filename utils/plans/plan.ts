import * as v from 'valibot';
import { Id, LIMITS, orNull, textUpTo, Time } from '../schema';

export const PlanSchema = v.object({
  id: Id,
  /** A `CalendarDate`. */
  date: v.pipe(v.string(), v.isoDate()),
  spotId: orNull(Id),
  note: textUpTo(LIMITS.notes),
  updatedAt: Time,
});

export type Plan = v.InferOutput<typeof PlanSchema>;

export type NewPlan = Omit<v.InferInput<typeof PlanSchema>, 'id' | 'updatedAt'>;
