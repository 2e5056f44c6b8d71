import { readNumber, roundTo } from '../numbers';
import type { Result } from '../result';
import { isBlank } from '../text';
import { amountText, measureText, toStored, type Quantity, type Units } from '../units';

/** What came of a whole form: its values, or a message for each field that was refused. */
export type FormResult<T> = Result<T, Record<string, string>>;

/** The allowed range, in stored units. */
export type Range = { label: string; quantity: Quantity; min: number; max: number };

export function gather<T>(readings: { [K in keyof T]: Result<T[K]> }): FormResult<T> {
  const entries = Object.entries<Result<unknown>>(readings);
  const errors = entries.flatMap(([name, reading]) =>
    'error' in reading ? [[name, reading.error]] : [],
  );
  if (errors.length > 0) return { error: Object.fromEntries(errors) };
  return {
    value: Object.fromEntries(
      entries.map(([name, reading]) => [name, 'value' in reading && reading.value]),
    ) as T,
  };
}

/** Text exactly as given, or null if blank. An emoji counts as one character, not two. */
export function readText(text: string, label: string, limit: number): Result<string | null> {
  if (text.length > limit && (text.length > 2 * limit || [...text].length > limit)) {
    return { error: `${label} can have at most ${limit.toLocaleString('en')} characters.` };
  }
  return { value: isBlank(text) ? null : text };
}

export const required = <T>(reading: Result<T | null>, message: string): Result<T> =>
  'error' in reading
    ? reading
    : reading.value === null
      ? { error: message }
      : { value: reading.value };

/** A measure typed in the user's units. Left as shown, it keeps the stored value to the last digit. */
export function readMeasure(
  text: string,
  { label, quantity, min, max }: Range,
  units: Units,
  stored: number | null,
): Result<number | null> {
  if (
    stored !== null &&
    stored >= min &&
    stored <= max &&
    text.trim() === amountText(stored, quantity, units)
  )
    return { value: stored };
  const typed = readNumber(text);
  if ('error' in typed || typed.value === null) return typed;
  const value = roundTo(toStored(typed.value, quantity, units), 8);
  if (value >= min && value <= max) return { value };
  // The message rounds its limits, and whatever it names must be accepted.
  const limit = [min, max].find(
    (bound) => typed.value === Number(amountText(bound, quantity, units)),
  );
  return limit !== undefined
    ? { value: limit }
    : {
        error: `${label} must be between ${amountText(min, quantity, units)} and ${measureText(max, quantity, units)}.`,
      };
}
