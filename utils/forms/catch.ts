import { type Catch, LENGTH_CM, WEIGHT_KG } from '../catches/catch';
import { LIMITS } from '../schema';
import { MINUTE } from '../time';
import { amountText, type Units } from '../units';
import { gather, readMeasure, readText, type FormResult, type Range } from './fields';

export type CatchFields = Omit<
  Catch,
  'id' | 'measuredWithRuler' | 'updatedAt' | 'otherName' | 'conditions'
>;
/** `caughtAt` is NaN while the browser's date field is only partly filled in. */
export type CatchText = Record<Exclude<keyof CatchFields, 'caughtAt'>, string> & {
  caughtAt: number;
};

/** A catch form as it stood. `id` names the catch that was being edited. */
export type CatchDraft = { id?: string; rulerCm?: number; text: CatchText };

const LENGTH: Range = { label: 'Length', quantity: 'length', ...LENGTH_CM };
const WEIGHT: Range = { label: 'Weight', quantity: 'weight', ...WEIGHT_KG };

export const catchText = (start: CatchFields, units: Units): CatchText => ({
  species: start.species,
  lengthCm: amountText(start.lengthCm, 'length', units),
  weightKg: amountText(start.weightKg, 'weight', units),
  photoUri: start.photoUri ?? '',
  spotId: start.spotId ?? '',
  caughtAt: start.caughtAt,
  bait: start.bait ?? '',
  notes: start.notes ?? '',
});

function timeFault(caughtAt: number, original: number, now: number): string | null {
  if (Number.isNaN(caughtAt)) return 'Enter a full date and time.';
  return caughtAt !== original && caughtAt > now + 5 * MINUTE
    ? 'That time is in the future.'
    : null;
}

export function readCatch(
  text: CatchText,
  start: CatchFields,
  units: Units,
  now: number,
): FormResult<CatchFields> {
  const error = timeFault(text.caughtAt, start.caughtAt, now);
  return gather<CatchFields>({
    species: { value: text.species },
    lengthCm: readMeasure(text.lengthCm, LENGTH, units, start.lengthCm),
    weightKg: readMeasure(text.weightKg, WEIGHT, units, start.weightKg),
    photoUri: { value: text.photoUri || null },
    spotId: { value: text.spotId || null },
    caughtAt: error ? { error } : { value: text.caughtAt },
    bait: readText(text.bait.trim(), 'Bait', LIMITS.bait),
    notes: readText(text.notes, 'Notes', LIMITS.notes),
  });
}
