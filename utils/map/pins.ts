import Supercluster from 'supercluster';
import { distanceM, type Point } from '../geography';
import type { Spot } from '../spots/spot';
import {
  boundsOf,
  MAX_ZOOM,
  offsetOf,
  TILE,
  viewOfAll,
  type Size,
  type Viewport,
  type XY,
} from './viewport';

/** A marker: one spot, or a cluster of them. */
export type Pin = Point & {
  id: string;
  count: number;
  /** The spot's name; null for a cluster. */
  name: string | null;
  /** Whether there is room to write the name beside it. */
  named: boolean;
  selected: boolean;
  spots: () => Spot[];
};

export const PIN_SIZE = 44;
export const NAME_WIDTH = 116;

const CLUSTER_RADIUS = 56;
/** Spots closer than this are the same place: no zoom would part them. */
const SAME_PLACE_M = 3;

type Index = Supercluster<Spot>;

const indexes = new WeakMap<Spot[], Index[]>();

/**
 * The clusters of one zoom level, built when it is first shown and kept until the spots change.
 * Opening the map or saving a spot therefore pays for one level, not twenty, and panning for none.
 */
function indexAt(spots: Spot[], zoom: number): Index {
  const levels = indexes.get(spots) ?? [];
  indexes.set(spots, levels);
  levels[zoom] ??= new Supercluster<Spot>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    extent: TILE,
  }).load(
    spots.map((spot) => ({
      type: 'Feature',
      properties: spot,
      geometry: { type: 'Point', coordinates: [spot.lon, spot.lat] },
    })),
  );
  return levels[zoom];
}

function spotPin(spot: Spot, selected: boolean): Pin {
  const { id, lat, lon, name } = spot;
  return { id, lat, lon, name, count: 1, named: false, selected, spots: () => [spot] };
}

/** The markers within an area around the view. The selected spot always has its own, and is last. */
export function pinsIn(spots: Spot[], selected: Spot | null, view: Viewport, area: Size): Pin[] {
  const zoom = Math.floor(view.zoom);
  const index = indexAt(spots, zoom);
  const pins = index
    .getClusters(boundsOf(view, area), zoom)
    .flatMap(({ properties, geometry }): Pin[] => {
      if (!('cluster_id' in properties))
        return properties.id === selected?.id ? [] : [spotPin(properties, false)];
      const [lon, lat] = geometry.coordinates;
      const others = (): Spot[] =>
        index
          .getLeaves(properties.cluster_id, Infinity)
          .map((leaf) => leaf.properties)
          .filter(({ id }) => id !== selected?.id);
      const mayHoldSelected =
        selected && length(offsetOf(selected, { lat, lon, zoom })) <= 2 * CLUSTER_RADIUS;
      const count = mayHoldSelected ? others().length : properties.point_count;
      if (count === 1) return [spotPin(others()[0], false)];
      return [
        {
          id: `${lat},${lon}`,
          lat,
          lon,
          count,
          name: null,
          named: false,
          selected: false,
          spots: others,
        },
      ];
    });
  const offset = selected && offsetOf(selected, view);
  const inArea =
    offset && Math.abs(offset.x) <= area.width / 2 && Math.abs(offset.y) <= area.height / 2;
  return withNames(inArea ? [...pins, spotPin(selected, true)] : pins, view);
}

const length = ({ x, y }: XY): number => Math.hypot(x, y);

/** A name goes to the right of its marker, unless another marker is there. */
function withNames(pins: Pin[], view: Viewport): Pin[] {
  const places = pins.map((pin) => offsetOf(pin, view));
  return pins.map((pin, i) => {
    if (pin.name === null) return pin;
    const reach = PIN_SIZE + Math.min(NAME_WIDTH, 8 * pin.name.length);
    const { x, y } = places[i];
    const blocked = places.some(
      (other, j) => j !== i && other.x >= x && other.x - x < reach && Math.abs(other.y - y) < 28,
    );
    return { ...pin, named: !blocked };
  });
}

/** The marker under a finger, given as an offset from the middle of the view. */
export function pinUnder(finger: XY, pins: Pin[], view: Viewport): Pin | null {
  let [nearest, reach]: [Pin | null, number] = [null, PIN_SIZE * 0.6];
  for (const pin of pins) {
    const { x, y } = offsetOf(pin, view);
    const gap = length({ x: x - finger.x, y: y - finger.y });
    if (gap <= reach) [nearest, reach] = [pin, gap];
  }
  return nearest;
}

/** What a tap on a marker means: a closer view, or the spots to choose from (often just one). */
export function openPin(pin: Pin, spots: Spot[], view: Viewport, size: Size): Viewport | Spot[] {
  const members = pin.spots();
  const isHere = (spot: Spot): boolean =>
    Math.abs(spot.lat - pin.lat) < 1e-4 && distanceM(spot, pin) <= SAME_PLACE_M;
  if (members.every(isHere)) return spots.filter(isHere);
  if (view.zoom > MAX_ZOOM - 1) return members;
  const closer = viewOfAll(members, size, MAX_ZOOM);
  return { ...closer, zoom: Math.max(closer.zoom, Math.floor(view.zoom) + 1) };
}
