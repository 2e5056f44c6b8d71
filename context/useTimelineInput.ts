import type { TimelineInput } from '@/utils/bite/timeline';
import type { Point } from '@/utils/geography';
import type { WeatherSnapshot } from '@/utils/weather/snapshot';
import { useNow } from './useNow';
import { usePreferences } from './usePreferences';

/** It holds no species, so that what is worked out from it outlasts a change of target. */
export function useTimelineInput(
  { lat, lon }: Point,
  snapshot: WeatherSnapshot | null,
): TimelineInput {
  const { manualWaterTempC } = usePreferences();
  const now = useNow();
  return { lat, lon, snapshot, manualWaterTempC, now };
}
