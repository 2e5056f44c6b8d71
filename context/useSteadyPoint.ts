import { useState } from 'react';
import { distanceM, type Point } from '@/utils/geography';

const WOBBLE_M = 25;

/** Follows a point, but not every wobble of a fix, at which rows would swap under the finger. */
export function useSteadyPoint(point: Point | null): Point | null {
  const [steady, setSteady] = useState(point);
  if (point && steady ? distanceM(point, steady) > WOBBLE_M : point !== steady) setSteady(point);
  return steady;
}
