import type { Point } from '@/utils/geography';
import type { WeatherStatus } from '@/utils/weather/status';
import { useForecast } from './useForecast';
import { useForecastInView } from './useForecastInView';
import { useNow } from './useNow';
import { useServices } from './useServices';

/** For a screen that shows the forecast, and so may ask for weather while it is in view. */
export function useWeatherStatus(place: Point): WeatherStatus {
  const { source, sample } = useServices().weather;
  const { snapshot, refreshing, problem } = useForecast();
  useForecastInView();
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
