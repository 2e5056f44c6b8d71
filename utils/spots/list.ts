import type { Choice } from '../choices';
import { bearingDeg, compassPoint, distanceM, type Point } from '../geography';
import { sortedBy } from '../sorted';
import { capitalised, fold, searchFor } from '../text';
import { distanceText, measureText, type Units } from '../units';
import type { BottomType, Spot } from './spot';

export type SpotFilter = { query: string; bottom: BottomType | '' };

export const NO_FILTER: SpotFilter = { query: '', bottom: '' };

/** Works a text out once for each version of a spot. */
function remembered(textOf: (spot: Spot) => string): (spot: Spot) => string {
  const texts = new WeakMap<Spot, string>();
  return (spot) => texts.get(spot) ?? (texts.set(spot, textOf(spot)).get(spot) as string);
}

const searchText = remembered(({ name, bottomType, bait, notes }) =>
  fold(`${name}\n${bottomType === 'unknown' ? '' : bottomType}\n${bait ?? ''}\n${notes ?? ''}`),
);

/** Numbers are padded, so that "Spot 2" comes before "Spot 10". */
const nameKey = remembered(({ name }) =>
  fold(name).replace(/\d+/g, (digits) => digits.padStart(16, '0')),
);

/** Each key ends in its spot's place in the list, so that the engine can sort the keys by itself. */
function byName(spots: Spot[]): Spot[] {
  return spots
    .map((spot, place) => `${nameKey(spot)}\0${place}`)
    .sort()
    .map((key) => spots[Number(key.slice(key.lastIndexOf('\0') + 1))]);
}

const lastOrders = new WeakMap<Spot[], { from: Point | null; sorted: Spot[] }>();

/** Nearest first, or by name when there is no position. Asking again for the same is free. */
export function sortSpots(spots: Spot[], from: Point | null): Spot[] {
  const last = lastOrders.get(spots);
  if (last && last.from?.lat === from?.lat && last.from?.lon === from?.lon) return last.sorted;
  const sorted = from ? sortedBy(spots, (spot) => distanceM(from, spot)) : byName(spots);
  lastOrders.set(spots, { from, sorted });
  return sorted;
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
  const isChosen = ({ id }: Spot): boolean => id === chosenId;
  const chosen = chosenId && !shown.some(isChosen) && sorted.find(isChosen);
  const offered = chosen ? [chosen, ...shown] : shown;
  const names = offered.map(({ name }) => name);
  const choices = offered.map((spot) => ({
    value: spot.id,
    label:
      from && names.indexOf(spot.name) !== names.lastIndexOf(spot.name)
        ? `${spot.name} · ${courseText(from, spot, units)}`
        : spot.name,
  }));
  return { choices, matches: matches.length };
}
