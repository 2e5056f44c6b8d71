import { useRecords, type Loaded } from './useRecords';
import { useServices } from './useServices';

export const useFavourites = (): Loaded<{ id: string }> => useRecords(useServices().favourites);
