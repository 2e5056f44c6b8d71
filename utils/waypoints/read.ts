import { UserError } from '../errors';
import type { Result } from '../result';
import { isArchive, kmlFilesIn } from './archive';
import { xmlText } from './decode';
import { readElement } from './element';
import { outlineOf } from './outline';
import { EMPTY, MOST_BYTES, MOST_POINTS, noWaypoints, TOO_LARGE, TOO_MANY } from './refusals';
import { waypointOf, type Waypoint } from './waypoint';

export type WaypointFile = {
  /** In the file's order. */
  waypoints: Waypoint[];
  /** Points whose position is impossible. */
  skipped: number;
  /** Tracks, routes and shapes. */
  others: number;
};

function readInto(found: WaypointFile, file: Uint8Array): void {
  const text = xmlText(file);
  const { points, others } = outlineOf(text);
  const before = found.waypoints.length + found.skipped;
  if (before + points.length > MOST_POINTS) throw new UserError(TOO_MANY);
  found.others += others;
  points.forEach((span, place) => {
    const waypoint = readElement(text, span, (element) => waypointOf(element, before + place + 1));
    if (waypoint) found.waypoints.push(waypoint);
    else found.skipped++;
  });
}

/** Reads GPX, KML or KMZ, by its content. A file is read whole or refused whole. */
export function readWaypoints(file: Uint8Array): Result<WaypointFile> {
  if (file.length > MOST_BYTES) return { error: TOO_LARGE };
  if (file.length === 0) return { error: EMPTY };
  const found: WaypointFile = { waypoints: [], skipped: 0, others: 0 };
  try {
    const [main, ...layers] = isArchive(file) ? kmlFilesIn(file) : [file];
    readInto(found, main);
    // GIS programs pack each layer as a file of its own, and the main one only lists them.
    if (found.waypoints.length === 0) layers.forEach((layer) => readInto(found, layer));
  } catch (error) {
    if (error instanceof UserError) return { error: error.message };
    throw error;
  }
  return found.waypoints.length > 0
    ? { value: found }
    : { error: noWaypoints(found.skipped, found.others) };
}
