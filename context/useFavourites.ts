import { useRecords, type Records } from './useRecords';
import { useServices } from './useServices';

export const useFavourites = (): Records<{ id: string }> =>
  useRecords(useServices().vault.favourites);
