import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { Formats } from '../formats';
import { capitalised } from '../text';
import { clockText, DAY, HOUR, spanText, type Span } from '../time';
import { measureText, windSpeedText } from '../units';
import type { WeatherHour, WeatherSnapshot } from '../weather/snapshot';
import { HAZARD_NAMES } from './adviceText';
import type { BiteInput } from './forecast';
import {
  believedRows,
  HAZARD_KINDS,
  hazardsDuring,
  hazardsIn,
  isUnsafe,
  reachOf,
  type Hazard,
  type HazardKind,
} from './hazards';
import { seasonScore } from './scores';

/** A line that fits beside the index, and what to do about it. */
export type Caution = { kind: HazardKind | 'season'; line: string; detail: string };

const LOOK_AHEAD = 12 * HOUR;
const OUT_OF_SEASON = 0.25;
/** More runs than this are left to the detail. */
const RUNS_IN_LINE = 2;

/** "16:00–18:00" on the day of `within`, and with the day's name on another. */
function whenText(span: Span, within: number, formats: Formats): string {
  const at = (time: number): string =>
    `${isSameDay(time, within) ? '' : format(time, 'EEE ')}${clockText(time, formats)}`;
  if (span.end - span.start >= DAY || !(span.start >= within || isSameDay(span.start, within)))
    return span.start <= within ? `until ${at(span.end)}` : `${at(span.start)} to ${at(span.end)}`;
  const day = isSameDay(span.start, within) ? '' : format(span.start, 'EEE ');
  return day + spanText(span, formats);
}

function adviceOn(kind: HazardKind, runs: Hazard[], within: number, formats: Formats): string {
  const values = (read: (row: WeatherHour) => number | null): number[] =>
    runs.flatMap(({ rows }) => rows.flatMap((row) => read(row) ?? []));
  const peak = (name: string, speeds: number[]): string[] =>
    speeds.length > 0 ? [`${name} up to ${windSpeedText(Math.max(...speeds), formats.units)}`] : [];
  const times = (spans: Span[]): string =>
    spans.map((span) => whenText(span, within, formats)).join(', ');
  const more = runs.length > RUNS_IN_LINE ? `In full: ${times(runs)}. ` : '';

  switch (kind) {
    case 'thunder':
      return `${more}Keep off the water and the bank from an hour before it until an hour after. A rod draws lightning. If you hear thunder, go to a building or a car.`;
    case 'wind': {
      const speeds = [
        ...peak(
          'wind',
          values(({ windMs }) => windMs),
        ),
        ...peak(
          'gusts',
          values(({ gustMs }) => gustMs),
        ),
      ];
      return `${more}${capitalised(speeds.join(', '))}. Leave the boat ashore, and keep away from trees, piers and breaking waves.`;
    }
    case 'freezing-rain':
      return `${more}Roads, jetties and rocks glaze over within minutes.`;
    case 'cold':
      return `${more}Down to ${measureText(Math.min(...values(({ tempC }) => tempC)), 'temperature', formats.units)}. Wet hands freeze quickly. Cold air does not tell you whether ice will hold.`;
  }
}

/** One caution for each kind among the hazards, with times as seen from the day of `within`. */
export function hazardCautions(hazards: Hazard[], within: number, formats: Formats): Caution[] {
  return HAZARD_KINDS.flatMap((kind) => {
    const runs = hazards.filter((hazard) => hazard.kind === kind);
    if (runs.length === 0) return [];
    const times = runs.slice(0, RUNS_IN_LINE).map((run) => whenText(run, within, formats));
    const later = runs.length > RUNS_IN_LINE ? ' and later' : '';
    const line = `${capitalised(HAZARD_NAMES[kind])} ${times.join(', ')}${later}`;
    return { kind, line, detail: adviceOn(kind, runs, within, formats) };
  });
}

/** What holds now or within 12 hours, the gravest first. */
export function cautionsNow(
  { snapshot, species, lat, now }: BiteInput,
  formats: Formats,
): Caution[] {
  const near = hazardsIn(believedRows(snapshot, now)).filter(
    (hazard) => hazard.start <= now + LOOK_AHEAD && reachOf(hazard).end > now,
  );
  const cautions = hazardCautions(near, now, formats);
  if (seasonScore(new Date(now).getMonth(), lat, species) <= OUT_OF_SEASON)
    cautions.push({
      kind: 'season',
      line: `${species.name} is out of season`,
      detail: `It feeds little in ${format(now, 'MMMM')}, however good the weather. This is about the fish: the app does not know the local close seasons.`,
    });
  return cautions;
}

export const isUnsafeNow = ({ snapshot, now }: BiteInput): boolean =>
  hazardsDuring(hazardsIn(believedRows(snapshot, now)), { start: now, end: now + 1 }).some(
    isUnsafe,
  );

/** Small print for weather that could not warn of thunder. */
export function thunderGapText(snapshot: WeatherSnapshot | null, now: number): string | null {
  const rows = believedRows(snapshot, now).filter(({ time }) => time + HOUR > now);
  return rows.length > 0 && rows.every(({ weatherCode }) => weatherCode === null)
    ? 'Thunder is not covered by this weather.'
    : null;
}
