import { roundTo } from './numbers';

export type Units = 'metric' | 'imperial';
export type Quantity = 'depth' | 'length' | 'weight' | 'temperature' | 'distance';

/** shown = stored × factor + offset. Storage is always metric. */
type Scale = { symbol: string; decimals: number; factor?: number; offset?: number };

const SCALES: Record<Quantity, Record<Units, Scale>> = {
  depth: {
    metric: { symbol: 'm', decimals: 2 },
    imperial: { symbol: 'ft', decimals: 1, factor: 1 / 0.3048 },
  },
  length: {
    metric: { symbol: 'cm', decimals: 1 },
    imperial: { symbol: 'in', decimals: 1, factor: 1 / 2.54 },
  },
  weight: {
    metric: { symbol: 'kg', decimals: 3 },
    imperial: { symbol: 'lb', decimals: 3, factor: 1 / 0.45359237 },
  },
  temperature: {
    metric: { symbol: '°C', decimals: 1 },
    imperial: { symbol: '°F', decimals: 1, factor: 1.8, offset: 32 },
  },
  distance: {
    metric: { symbol: 'km', decimals: 1, factor: 0.001 },
    imperial: { symbol: 'mi', decimals: 1, factor: 1 / 1609.344 },
  },
};

export const unitSymbol = (quantity: Quantity, units: Units): string =>
  SCALES[quantity][units].symbol;

export function toShown(stored: number, quantity: Quantity, units: Units): number {
  const { factor = 1, offset = 0 } = SCALES[quantity][units];
  return stored * factor + offset;
}

export function toStored(shown: number, quantity: Quantity, units: Units): number {
  const { factor = 1, offset = 0 } = SCALES[quantity][units];
  return (shown - offset) / factor;
}

/** The number alone, as a form field holds it. */
export const amountText = (stored: number | null, quantity: Quantity, units: Units): string =>
  stored === null
    ? ''
    : String(roundTo(toShown(stored, quantity, units), SCALES[quantity][units].decimals));

export const measureText = (stored: number, quantity: Quantity, units: Units): string =>
  `${amountText(stored, quantity, units)} ${unitSymbol(quantity, units)}`;

/** Metres or feet up close, kilometres or miles beyond, with no false precision. */
export function distanceText(metres: number, units: Units): string {
  const near = Math.round(toShown(metres, 'depth', units));
  if (near < 1000) return `${near} ${unitSymbol('depth', units)}`;
  const far = toShown(metres, 'distance', units);
  return `${roundTo(far, far < 100 ? 1 : 0)} ${unitSymbol('distance', units)}`;
}
