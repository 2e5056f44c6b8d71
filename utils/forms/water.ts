import type { Units } from '../units';
import { gather, readMeasure, type FormResult, type Range } from './fields';

export type WaterFields = { manualWaterTempC: number | null };

const WATER: Range = { label: 'Water temperature', quantity: 'temperature', min: -2, max: 40 };

export const readWater = (
  text: string,
  stored: number | null,
  units: Units,
): FormResult<WaterFields> =>
  gather<WaterFields>({ manualWaterTempC: readMeasure(text, WATER, units, stored) });
