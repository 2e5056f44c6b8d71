/** One periodic term: amplitude × sin(phase + rate × days since J2000), in radians. */
export type Wave = { amplitude: number; phase: number; rate: number };

/**
 * The sum of the waves on each of `count` consecutive days.
 *
 * Evenly spaced samples of a sine obey s[n+1] = 2·cos(step)·s[n] − s[n−1], so a wave costs three
 * trigonometric calls however many days are asked for.
 */
export function sumDaily(waves: Wave[], firstDay: number, count: number): Float64Array {
  const sums = new Float64Array(count);
  for (const { amplitude, phase, rate } of waves) {
    const angle = phase + rate * firstDay;
    const gain = 2 * Math.cos(rate);
    let previous = amplitude * Math.sin(angle - rate);
    let current = amplitude * Math.sin(angle);
    for (let day = 0; day < count; day++) {
      sums[day] += current;
      const next = gain * current - previous;
      previous = current;
      current = next;
    }
  }
  return sums;
}
