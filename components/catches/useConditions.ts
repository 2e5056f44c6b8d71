import { usePreferences } from '@/context/usePreferences';
import { useServices } from '@/context/useServices';
import type { Catch } from '@/utils/catches/catch';
import type { Conditions } from '@/utils/catches/conditions';
import { conditionsOf } from '@/utils/catches/recordConditions';
import type { CatchFields } from '@/utils/forms/catch';

/** Works out the conditions to save with a catch, from what is on the device. */
export function useConditions(
  before: Catch | null,
): (fields: CatchFields) => Promise<Conditions | null> {
  const { spots, locator, weather, weatherRepository } = useServices();
  const { manualWaterTempC } = usePreferences();
  return async (fields) => {
    await spots.load();
    return conditionsOf(fields, before, {
      spot: spots.find(fields.spotId ?? '') ?? null,
      fix: locator.get().fix,
      manualWaterTempC,
      // The demo's weather is made up, and a catch would outlast the demo.
      savedWeather: async (place) =>
        weather.sample ? null : weatherRepository.saved(place, fields.caughtAt),
    });
  };
}
