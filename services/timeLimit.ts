export class TimedOut extends Error {}

/** The work's result, or a `TimedOut` error once the limit has passed. */
export function withinTime<T>(limitMs: number, work: Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setTimeout>;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new TimedOut()), limitMs);
  });
  return Promise.race([work, deadline]).finally(() => clearTimeout(timer));
}
