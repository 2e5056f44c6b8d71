import type { Result } from './result';

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Rounds halves away from zero as decimal arithmetic would, and never gives −0. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale + 1e-7)) / scale + 0;
}

const LONGEST_NUMBER = 30;

export const withPlainMinus = (text: string): string => text.replace(/[−‐‑‒–—]/g, '-');

/** Reads a number with a decimal point or comma. Blank text is null. */
export function readNumber(text: string): Result<number | null> {
  const typed = text.trim();
  if (typed === '') return { value: null };
  if (typed.length > LONGEST_NUMBER) return { error: 'That is too long to be a number.' };
  const plain = withPlainMinus(typed)
    .replace(/^([+-])\s+/, '$1')
    .replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain)
    ? { value: Number(plain) + 0 }
    : { error: `“${typed}” is not a number. Use digits only, like 3.5 or 3,5.` };
}
