import type { Choice } from '@/utils/choices';
import { regionOf, speciesChoices } from '@/utils/content/species';
import { useForecast } from './useForecast';
import { usePreferences } from './usePreferences';

/** Every species, with recent choices and those of the forecast's region first. */
export function useSpeciesChoices(): Choice[] {
  const { recentSpeciesIds } = usePreferences();
  const { place } = useForecast();
  return speciesChoices(recentSpeciesIds, place && regionOf(place));
}
