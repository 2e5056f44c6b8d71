import type { Point } from '@/utils/geography';
import type { OnProgress } from '@/utils/progress';
import type { Gathered } from '@/utils/weather/comparison';
import type { WeatherProblem } from '@/utils/weather/problem';
import { weatherCell } from '@/utils/weather/snapshot';
import type { WeatherRepository } from './repository';

const ON_PURPOSE = { passing: false };

/** Each costs ten seconds, and one more after this many in a row is unlikely to do better. */
const MOST_TIMEOUTS = 2;

type Options = { onProgress: OnProgress; signal: AbortSignal };

/**
 * Brings the points' weather up to date, and gives what there then is, by cell. It asks for one at
 * a time, so that it can stop at a 429. An abort ends it at once, with what has come so far.
 */
export async function gatherWeather(
  repository: WeatherRepository,
  points: Point[],
  { onProgress, signal }: Options,
): Promise<Map<string, Gathered>> {
  const cells = new Map(points.map((point) => [weatherCell(point).id, point]));
  const aborted = new Promise<undefined>((resolve) =>
    signal.addEventListener('abort', () => resolve(undefined)),
  );
  // What these places already have must not be what makes room for the first replies.
  for (const point of cells.values()) {
    const snapshot = await repository.saved(point);
    if (snapshot) repository.markUsed(snapshot, ON_PURPOSE);
  }

  const outcomes = new Map<string, WeatherProblem | null | undefined>();
  let [stopped, timeouts] = [false, 0];
  for (const [cell, point] of cells) {
    onProgress({ done: outcomes.size, total: cells.size });
    const own = await repository.fresh(point);
    const fresh = own && repository.isKept(own);
    if (fresh || stopped || signal.aborted) {
      outcomes.set(cell, fresh ? null : undefined);
      continue;
    }
    const problem = await Promise.race([repository.download(point, ON_PURPOSE), aborted]);
    outcomes.set(cell, problem);
    timeouts = problem?.kind === 'slow' ? timeouts + 1 : 0;
    stopped = problem?.kind === 'busy' || timeouts === MOST_TIMEOUTS;
  }

  const gathered = new Map<string, Gathered>();
  for (const [cell, point] of cells) {
    const outcome = outcomes.get(cell);
    const snapshot = await repository.saved(point);
    gathered.set(cell, {
      snapshot,
      kept: !!snapshot && repository.isKept(snapshot),
      problem: outcome ?? null,
      skipped: outcome === undefined,
    });
  }
  return gathered;
}
