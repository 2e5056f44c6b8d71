import table from '@/assets/data/species.json';
import type { Choice } from '../choices';

export type Species = {
  id: string;
  name: string;
  group: 'predator' | 'whitefish';
  optimalWaterTempMinC: number;
  optimalWaterTempMaxC: number;
  /** January to December, north of the equator. */
  seasonalFactor: number[];
};

export const SPECIES = table as Species[];

/** For the forecast, which must have a species. */
export const speciesById = (id: string): Species =>
  SPECIES.find((species) => species.id === id) ?? SPECIES[0];

/** A stored catch may be of a species that the table no longer has, or does not have yet. */
export const speciesName = (id: string): string =>
  SPECIES.find((species) => species.id === id)?.name ?? `Unknown species (${id})`;

export const SPECIES_CHOICES = SPECIES.map(({ id, name }) => ({ value: id, label: name }));

/** With a catch's own species even if the table lacks it, so that an edit keeps it. */
export const speciesChoicesWith = (id: string): Choice[] =>
  SPECIES.some((species) => species.id === id)
    ? SPECIES_CHOICES
    : [{ value: id, label: speciesName(id) }, ...SPECIES_CHOICES];
