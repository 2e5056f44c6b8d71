import { createContext, use, useEffect } from 'react';
import type { Whereabouts } from '@/services/location/locator';
import type { Logbook } from '@/services/logbook';
import type { Collection, Listing, Stored } from '@/services/storage/collection';
import type { Forecast } from '@/services/weather/forecaster';
import type { Catch, Plan, Spot } from '@/utils/records';
import { useStore } from './launcher';

export const LogbookContext = createContext<Logbook | null>(null);

export function useLogbook(): Logbook {
  const logbook = use(LogbookContext);
  if (!logbook) throw new Error('useLogbook needs a LogbookContext above it.');
  return logbook;
}

export type Records<T> = Listing<T> & { retry: () => void };

function useRecords<T extends Stored>(collection: Collection<T>): Records<T> {
  useEffect(() => void collection.load(), [collection]);
  return { ...useStore(collection), retry: collection.load };
}

export const useSpots = (): Records<Spot> => useRecords(useLogbook().vault.spots);

export const useCatches = (): Records<Catch> => useRecords(useLogbook().vault.catches);

export const usePlans = (): Records<Plan> => useRecords(useLogbook().vault.plans);

export const useFavourites = (): Records<{ id: string }> =>
  useRecords(useLogbook().vault.favourites);

export const useForecast = (): Forecast => useStore(useLogbook().forecaster);

export const useWhereabouts = (): Whereabouts => useStore(useLogbook().locator);
