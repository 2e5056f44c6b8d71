import type { Units } from '../units';

/** The long side of a bank card (ISO/IEC 7810 ID-1). */
export const CARD_MM = 85.6;

/** `rank` is 0 for the finest mark, 1 for a half and 2 for a whole centimetre or inch. */
export type Tick = { at: number; rank: 0 | 1 | 2; whole: number };

export const lengthCm = (points: number, pxPerMm: number): number =>
  Math.abs(points) / pxPerMm / 10;

/** Millimetres or eighths of an inch along a scale of the given length in points. */
export function rulerTicks(length: number, pxPerMm: number, units: Units): Tick[] {
  const [wholeMm, parts] = units === 'metric' ? [10, 10] : [25.4, 8];
  const step = (wholeMm / parts) * pxPerMm;
  return Array.from({ length: Math.floor(length / step) + 1 }, (_, i) => ({
    at: i * step,
    rank: i % parts === 0 ? 2 : i % (parts / 2) === 0 ? 1 : 0,
    whole: Math.floor(i / parts),
  }));
}
