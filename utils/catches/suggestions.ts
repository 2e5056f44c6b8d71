import { distanceM, type Fix } from '../geography';
import type { Spot } from '../spots/spot';
import { HOUR, MINUTE } from '../time';
import type { Catch } from './catch';

const SESSION = 6 * HOUR;
const AT_THE_SPOT_M = 100;
/** Over 100 m of latitude, which rules most spots out without the trigonometry. */
const NEARBY_DEG = 0.001;

/** The latest catch of the last six hours. The catches must be newest first. */
export function lastOfSession(catches: Catch[], now: number): Catch | null {
  const latest = catches.find(({ caughtAt }) => caughtAt <= now + 5 * MINUTE);
  return latest && now - latest.caughtAt <= SESSION ? latest : null;
}

/** The nearest spot within 100 m. A fix that is vaguer than that cannot tell. */
export function spotAt(fix: Fix, spots: Spot[]): Spot | null {
  if ((fix.accuracyM ?? 0) > AT_THE_SPOT_M) return null;
  let [nearest, least]: [Spot | null, number] = [null, AT_THE_SPOT_M];
  for (const spot of spots) {
    if (Math.abs(spot.lat - fix.lat) > NEARBY_DEG) continue;
    const metres = distanceM(fix, spot);
    if (metres <= least) [nearest, least] = [spot, metres];
  }
  return nearest;
}
