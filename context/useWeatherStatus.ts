import type { Point } from '@/utils/geography';
import type { WeatherStatus } from '@/utils/weather/status';
import { useForecast } from './useForecast';
import { useNow } from './useNow';
import { useServices } from './useServices';

export function useWeatherStatus(place: Point): WeatherStatus {
  const { source, sample } = useServices().weather;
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
