import type { Point } from '@/utils/geography';
import type { WeatherStatus } from '@/utils/weather/status';
import { useNow } from './launcher';
import { useForecast, useLogbook } from './logbook';

export function useWeatherStatus(place: Point): WeatherStatus {
  const { source, sample } = useLogbook().weather;
  const { snapshot, refreshing, problem } = useForecast();
  return {
    place,
    snapshot,
    refreshing,
    problem,
    sample,
    configured: source !== null,
    now: useNow(),
  };
}
