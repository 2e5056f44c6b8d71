import type { Plan } from '../records';
import { calendarDate } from '../time';
import { gather, LIMITS, readText, required, type FormReading } from './fields';

export type PlanFields = Omit<Plan, 'id'>;
/** `date` is any moment of the chosen day. */
export type PlanText = { date: number; note: string; spotId: string };

export const readPlan = ({ date, note, spotId }: PlanText): FormReading<PlanFields> =>
  gather<PlanFields>({
    date: Number.isNaN(date) ? { error: 'Enter a full date.' } : { value: calendarDate(date) },
    note: required(readText(note, 'The note', LIMITS.notes), 'Write a note for this plan.'),
    spotId: { value: spotId || null },
  });
