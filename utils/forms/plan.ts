import type { Plan } from '../plans/plan';
import { LIMITS } from '../schema';
import { calendarDate } from '../time';
import { gather, readText, required, type FormResult } from './fields';

export type PlanFields = Omit<Plan, 'id' | 'updatedAt'>;
/** `date` is any moment of the chosen day. */
export type PlanText = { date: number; note: string; spotId: string };

export const readPlan = ({ date, note, spotId }: PlanText): FormResult<PlanFields> =>
  gather<PlanFields>({
    date: Number.isNaN(date) ? { error: 'Enter a full date.' } : { value: calendarDate(date) },
    note: required(readText(note, 'The note', LIMITS.notes), 'Write a note for this plan.'),
    spotId: { value: spotId || null },
  });
