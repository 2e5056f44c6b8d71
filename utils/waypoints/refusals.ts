import { counted } from '../text';

export const MOST_BYTES = 50 * 1024 * 1024;
export const MOST_POINTS = 20_000;

const AGAIN = 'Nothing was imported. Export or copy it again.';
const EXPORT = 'Export the waypoints as GPX from your fish finder or map app.';

export const TOO_LARGE =
  'This file holds more than 50 MB. Export the waypoints alone, without tracks or pictures.';
export const TOO_MANY = 'This file has more than 20,000 points. Export them in several parts.';
export const EMPTY = `This file is empty. ${EXPORT}`;
export const CUT_OFF = `This file is cut off before its end. ${AGAIN}`;
export const BAD_ARCHIVE = `This KMZ file is cut off, damaged or has a password. ${AGAIN}`;
export const NO_KML =
  'This is a zip archive or a spreadsheet, not a KMZ file. Export the waypoints as GPX or KML, or unpack the archive, and choose that file.';
export const OTHER_KIND = `This is not a GPX, KML or KMZ file. ${EXPORT}`;

export function damagedAt(text: string, place: number): string {
  let line = 1;
  for (let at = text.indexOf('\n'); at >= 0 && at < place; at = text.indexOf('\n', at + 1)) line++;
  return `This file is damaged near line ${line}. ${AGAIN}`;
}

export const wrongEncoding = (encoding: string): string =>
  `This file’s text cannot be read as ${encoding}. Export it again, or save it as UTF-8 in a text editor.`;

export function noWaypoints(skipped: number, others: number): string {
  if (skipped > 0)
    return `This file has ${counted(skipped, 'waypoint')}, but none with a possible position. Export them again, in degrees (WGS 84).`;
  return others > 0
    ? `This file has no waypoints, only ${counted(others, 'track, route or shape', 'tracks, routes or shapes')}. Export the waypoints instead.`
    : 'This file has no waypoints in it. Export it again with the waypoints included.';
}
