import { distanceM, type Point } from '../geography';
import type { Waypoint } from './waypoint';

const SAME_PLACE_M = 3;

/** Bands of latitude 5.6 m wide, so that a duplicate lies in its spot's band or the next one. */
const bandOf = ({ lat }: Point): number => Math.floor(lat * 20_000);

/** The waypoints that are new: neither saved already, nor an exact repeat of one before them. */
export function newAmong(waypoints: Waypoint[], saved: (Point & { name: string })[]): Waypoint[] {
  const known = new Map<string, Point[]>();
  for (const spot of saved) {
    const key = `${bandOf(spot)} ${spot.name}`;
    if (!known.get(key)?.push(spot)) known.set(key, [spot]);
  }
  const isSaved = (waypoint: Waypoint): boolean =>
    [0, -1, 1].some((step) =>
      known
        .get(`${bandOf(waypoint) + step} ${waypoint.name}`)
        ?.some((spot) => distanceM(spot, waypoint) <= SAME_PLACE_M),
    );
  const distinct = new Map(waypoints.map((waypoint) => [JSON.stringify(waypoint), waypoint]));
  return [...distinct.values()].filter((waypoint) => !isSaved(waypoint));
}
