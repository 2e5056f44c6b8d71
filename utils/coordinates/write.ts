import type { Point } from '../geography';
import { roundTo } from '../numbers';

/** Six decimals are about 10 cm. */
export const degreesText = (degrees: number): string => String(roundTo(degrees, 6));

export const decimalText = ({ lat, lon }: Point): string =>
  `${degreesText(lat)}, ${degreesText(lon)}`;

function minutesPart(degrees: number, hemispheres: string, digits: number): string {
  const thousandths = Math.round(Math.abs(degrees) * 60_000);
  const whole = String(Math.floor(thousandths / 60_000)).padStart(digits, '0');
  const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${hemispheres[degrees < 0 ? 1 : 0]} ${whole}°${minutes}'`;
}

/** Degrees and decimal minutes, as fish finders show them. */
export const minutesText = ({ lat, lon }: Point): string =>
  `${minutesPart(lat, 'NS', 2)} ${minutesPart(lon, 'EW', 3)}`;
