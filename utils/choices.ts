import { capitalised } from './text';

export type Choice<T = string> = { value: T; label: string };

export const choicesOf = <T extends string>(values: readonly T[]): Choice<T>[] =>
  values.map((value) => ({ value, label: capitalised(value) }));

/** Puts the choice of not choosing, an empty value, first. */
export const orNone = <T extends string>(
  label: string,
  choices: readonly Choice<T>[],
): Choice<T | ''>[] => [{ value: '', label }, ...choices];
