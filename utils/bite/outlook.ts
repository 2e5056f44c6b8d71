import type { FeedingPeriod } from '../astronomy';
import { advise, nextDay, type Advice } from './advice';
import type { BiteInput } from './forecast';

/** The next 24 hours at the snapshot's own place. */
export const comingHours = (input: BiteInput, _periods: FeedingPeriod[]): Advice =>
  advise(nextDay({ ...input, lon: input.snapshot?.lon ?? 0 }), input.species);
