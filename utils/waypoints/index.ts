export { newAmong } from './duplicates';
export { readWaypoints, type WaypointFile } from './read';
export { MOST_BYTES, TOO_LARGE } from './refusals';
export type { Waypoint } from './waypoint';
