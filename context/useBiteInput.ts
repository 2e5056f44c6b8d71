import type { BiteInput } from '@/utils/bite/forecast';
import type { WeatherSnapshot } from '@/utils/weather/snapshot';
import { useNow } from './useNow';
import { usePreferences } from './usePreferences';
import { useTarget } from './useTarget';

export function useBiteInput(lat: number, snapshot: WeatherSnapshot | null): BiteInput {
  const { species } = useTarget();
  const { manualWaterTempC } = usePreferences();
  return { lat, snapshot, species, manualWaterTempC, now: useNow() };
}
