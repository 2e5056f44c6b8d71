import { useEffect, useState } from 'react';
import type { Point } from '@/utils/geography';
import { HOUR } from '@/utils/time';
import type { WeatherSnapshot } from '@/utils/weather/snapshot';
import { useForecast } from './useForecast';
import { useNow } from './useNow';
import { useServices } from './useServices';
import { useStore } from './useStore';

type Found = Point & { snapshot: WeatherSnapshot | null };

/** What `WeatherRepository.saved` has for a point, kept up to date. It never makes a request. */
export function useSavedWeather(point: Point | null): WeatherSnapshot | null {
  const { weatherRepository } = useServices();
  const { revision } = useStore(weatherRepository);
  const { place, snapshot: shown } = useForecast();
  const hour = Math.floor(useNow() / HOUR);
  const [found, setFound] = useState<Found>();
  const { lat, lon } = point ?? {};
  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    let wanted = true;
    void weatherRepository
      .saved({ lat, lon })
      .then((snapshot) => wanted && setFound({ lat, lon, snapshot }));
    return () => {
      wanted = false;
    };
  }, [weatherRepository, lat, lon, revision, hour]);
  // The forecast's own place has what the dashboard shows, so that the two never disagree.
  if (place && place.lat === lat && place.lon === lon) return shown;
  return found && found.lat === lat && found.lon === lon ? found.snapshot : null;
}
