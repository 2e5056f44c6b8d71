import { speciesName } from '../content/species';
import { measureText, type Units } from '../units';
import { OTHER, type Catch } from './catch';

export const catchName = ({ species, otherName }: Pick<Catch, 'species' | 'otherName'>): string =>
  species === OTHER ? (otherName ?? 'Other') : speciesName(species);

export function sizeText({ lengthCm, weightKg }: Catch, units: Units): string {
  const sizes = [
    lengthCm && measureText(lengthCm, 'length', units),
    weightKg && measureText(weightKg, 'weight', units),
  ];
  return sizes.filter(Boolean).join(', ') || 'not measured';
}
