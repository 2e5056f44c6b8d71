import table from '@/assets/data/species.json';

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

export const speciesById = (id: string): Species =>
  SPECIES.find((species) => species.id === id) ?? SPECIES[0];

export const SPECIES_CHOICES = SPECIES.map(({ id, name }) => ({ value: id, label: name }));
