import type { Choice } from '../choices';
import { bearingDeg, compassPoint, distanceM, type Point } from '../geography';
import { capitalised, fold, searchFor } from '../text';
import { distanceText, measureText, type Units } from '../units';
import type { BottomType, Spot } from './spot';

const foldedTexts = new WeakMap<Spot, string>();

function searchText(spot: Spot): string {
  const text =
    foldedTexts.get(spot) ?? fold(`${spot.name}\n${spot.bait ?? ''}\n${spot.notes ?? ''}`);
  foldedTexts.set(spot, text);
  return text;
}

/** Nearest first, or by name when there is no position. */
export function sortSpots(spots: Spot[], from: Point | null): Spot[] {
  return spots
    .map((spot) => ({ spot, rank: from ? distanceM(from, spot) : fold(spot.name) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : a.rank > b.rank ? 1 : 0))
    .map(({ spot }) => spot);
}

export function filterSpots(spots: Spot[], query: string, bottom: BottomType | '' = ''): Spot[] {
  const onBottom = bottom ? spots.filter(({ bottomType }) => bottomType === bottom) : spots;
  const matches = searchFor(query);
  return query.trim() ? onBottom.filter((spot) => matches(searchText(spot))) : onBottom;
}

/** "1.2 km NE (47°)". There is no bearing to where one stands. */
export function courseText(from: Point, to: Point, units: Units): string {
  const [metres, bearing] = [distanceM(from, to), bearingDeg(from, to)];
  return (
    distanceText(metres, units) + (metres < 1 ? '' : ` ${compassPoint(bearing)} (${bearing}°)`)
  );
}

export function spotSummary({ depthM, bottomType, bait }: Spot, units: Units): string {
  const depth = depthM === null ? null : measureText(depthM, 'depth', units);
  return [depth, bottomType === 'unknown' ? null : capitalised(bottomType), bait]
    .filter(Boolean)
    .join(' · ');
}

const MOST_CHOICES = 100;

/** Options for a picker: the nearest matches, always with the chosen one. Twins show their distance. */
export function spotChoices(
  sorted: Spot[],
  query: string,
  chosenId: string,
  from: Point | null,
  units: Units,
): { choices: Choice[]; matches: number } {
  const matches = filterSpots(sorted, query);
  const shown = matches.slice(0, MOST_CHOICES);
  const chosen = sorted.filter((spot) => spot.id === chosenId && !shown.includes(spot));
  const choices = [...chosen, ...shown].map((spot, _, all) => ({
    value: spot.id,
    label:
      from && all.some((other) => other !== spot && other.name === spot.name)
        ? `${spot.name} · ${courseText(from, spot, units)}`
        : spot.name,
  }));
  return { choices, matches: matches.length };
}
