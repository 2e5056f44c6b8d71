import { useMemo, useState } from 'react';
import { distanceM, type Point } from '@/utils/geography';
import { filterSpots, sortSpots, type SpotFilter } from '@/utils/spots/list';
import type { Spot } from '@/utils/spots/spot';
import { useSpots } from './useSpots';

/** Rows would swap under the finger if they were sorted again for every wobble of the fix. */
const RESORT_AFTER_M = 25;

/** The spots that pass the filter, nearest first. */
export function useSortedSpots(from: Point | null, { query, bottom }: SpotFilter): Spot[] {
  const { items } = useSpots();
  const [anchor, setAnchor] = useState(from);
  if (from && anchor ? distanceM(from, anchor) > RESORT_AFTER_M : from !== anchor) setAnchor(from);
  return useMemo(
    () => filterSpots(sortSpots(items, anchor), query, bottom),
    [items, anchor, query, bottom],
  );
}
