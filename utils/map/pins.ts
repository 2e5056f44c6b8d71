import { distanceM, type Point } from '../geography';
import type { Spot } from '../spots/spot';
import { clustersIn } from './clusters';
import {
  MAX_ZOOM,
  offsetOf,
  unproject,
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
  depthM: number | null;
  /** The width of the label to its right, which is 0 where there is no room for one. */
  labelWidth: number;
  selected: boolean;
  spots: () => Spot[];
};

export const PIN_SIZE = 44;

const WIDEST_LABEL = 120;
/** Enough for any depth, in either unit. */
const DEPTH_WIDTH = 64;
const LETTER_WIDTH = 8;
/** Spots closer than this are the same place: no zoom would part them. */
const SAME_PLACE_M = 3;

function spotPin(spot: Spot, selected: boolean): Pin {
  const { id, lat, lon, name, depthM } = spot;
  const wanted = Math.max(14 + LETTER_WIDTH * name.length, depthM === null ? 0 : DEPTH_WIDTH);
  const labelWidth = Math.min(WIDEST_LABEL, wanted);
  return { id, lat, lon, name, depthM, count: 1, labelWidth, selected, spots: () => [spot] };
}

const UNLABELLED = { name: null, depthM: null, labelWidth: 0, selected: false };

/**
 * The markers within an area around the view. The selected spot always has its own, and is last.
 * The others keep their order as the view moves, since a native map takes a reordering badly.
 */
export function pinsIn(spots: Spot[], selected: Spot | null, view: Viewport, area: Size): Pin[] {
  const pins = clustersIn(spots, selected, view, area)
    .map(({ id, count, members, ...place }): Pin =>
      count === 1
        ? spotPin(members()[0], false)
        : { ...UNLABELLED, ...unproject(place), id, count, spots: members },
    )
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const offset = selected && offsetOf(selected, view);
  const inArea =
    offset && Math.abs(offset.x) <= area.width / 2 && Math.abs(offset.y) <= area.height / 2;
  return withRoomForLabels(inArea ? [...pins, spotPin(selected, true)] : pins, view);
}

/** A label goes to the right of its marker, unless another marker is there. */
function withRoomForLabels(pins: Pin[], view: Viewport): Pin[] {
  const places = pins.map((pin) => offsetOf(pin, view));
  return pins.map((pin, i) => {
    const { x, y } = places[i];
    const reach = PIN_SIZE + pin.labelWidth;
    const blocked =
      pin.labelWidth > 0 &&
      places.some(
        (other, j) => j !== i && other.x >= x && other.x - x < reach && Math.abs(other.y - y) < 34,
      );
    return blocked ? { ...pin, labelWidth: 0 } : pin;
  });
}

/** The marker under a finger, given as an offset from the middle of the view. Discs beat labels. */
export function pinUnder(finger: XY, pins: Pin[], view: Viewport): Pin | null {
  let [nearest, reach]: [Pin | null, number] = [null, PIN_SIZE * 0.6];
  let labelled: Pin | null = null;
  for (const pin of pins) {
    const { x, y } = offsetOf(pin, view);
    const [right, down] = [finger.x - x, finger.y - y];
    const gap = Math.hypot(right, down);
    if (gap <= reach) [nearest, reach] = [pin, gap];
    if (right > 0 && right <= PIN_SIZE / 2 + pin.labelWidth && Math.abs(down) <= PIN_SIZE / 2)
      labelled = pin;
  }
  return nearest ?? labelled;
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
