import { overlaps, type FeedingPeriod } from '../astronomy';
import type { Formats } from '../formats';
import { clockText, HOUR, MINUTE, relativeDayText, type Span } from '../time';
import { biteAt, type Bite, type BiteInput, type Factor } from './forecast';
import { FACTOR_NAMES } from './readings';

export type OutlookHour = Span & { bite: Bite; feeding: FeedingPeriod['kind'] | null };

const WINDOW_HOURS = 3;
/** Windows whose mean index is this close to the best count as equal, and feeding periods decide. */
const TIE_POINTS = 2;

/** The index for this hour and the 23 after it. The first is the index of now. */
export function comingHours(input: BiteInput, periods: FeedingPeriod[]): OutlookHour[] {
  const thisHour = input.now - (input.now % MINUTE) - new Date(input.now).getMinutes() * MINUTE;
  return Array.from({ length: 24 }, (_, i) => {
    const span = { start: thisHour + i * HOUR, end: thisHour + (i + 1) * HOUR };
    const kinds = periods.filter((period) => overlaps(period, span)).map(({ kind }) => kind);
    return {
      ...span,
      bite: biteAt(input, Math.max(span.start, input.now)),
      feeding: kinds.includes('major') ? 'major' : (kinds[0] ?? null),
    };
  });
}

/** The best run of hours. Those past the end of the weather never compete with those that have it. */
export function bestWindow(hours: OutlookHour[]): OutlookHour[] {
  const comparable = (hour: OutlookHour): boolean => !hour.bite.hour === !hours[0].bite.hour;
  const windows = hours
    .map((_, i) => hours.slice(i, i + WINDOW_HOURS))
    .filter((run) => run.length === WINDOW_HOURS && run.every(comparable));
  if (windows.length === 0) return hours.slice(0, 1);
  const top = Math.max(...windows.map(meanIndex));
  const feeding = (run: OutlookHour[]): number =>
    run.reduce((sum, hour) => sum + (hour.feeding === 'major' ? 2 : hour.feeding ? 1 : 0), 0);
  return windows
    .filter((run) => meanIndex(run) >= top - TIE_POINTS)
    .reduce((best, run) => (feeding(run) > feeding(best) ? run : best));
}

const meanIndex = (run: OutlookHour[]): number =>
  run.reduce((sum, { bite }) => sum + bite.index, 0) / run.length;

const pointsLost = ({ score, share }: Factor): number => 100 * share * (1 - (score ?? 1));

/** One sentence: when to go, and what costs the index most now. */
export function adviceText(hours: OutlookHour[], now: number, formats: Formats): string {
  const run = bestWindow(hours);
  const until = clockText(run[run.length - 1].end, formats);
  const when =
    run[0] === hours[0]
      ? `from now until ${until}`
      : `${relativeDayText(run[0].start, now)} ${clockText(run[0].start, formats)}–${until}`;
  const worst = hours[0].bite.factors.reduce((a, b) => (pointsLost(b) > pointsLost(a) ? b : a));
  const drag =
    pointsLost(worst) < 2
      ? 'nothing much holds the bite back'
      : `the ${FACTOR_NAMES[worst.id].toLowerCase()} holds the bite back most`;
  return `Best ${when}, at about ${Math.round(meanIndex(run))}; right now ${drag}.`;
}
