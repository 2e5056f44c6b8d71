export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Rounds halves away from zero as decimal arithmetic would, and never gives −0. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale + 1e-7)) / scale + 0;
}

export const withPlainMinus = (text: string): string => text.replace(/[−‐‑‒–—]/g, '-');
