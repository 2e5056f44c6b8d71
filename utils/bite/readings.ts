import { format } from 'date-fns/format';
import { illumination, phaseName } from '../astronomy';
import type { Species } from '../content/species';
import { compassPoint } from '../geography';
import { roundTo } from '../numbers';
import { amountText, measureText, type Units } from '../units';
import { signedHpa, trendOf } from '../weather/pressure';
import type { Bite, FactorId } from './forecast';

export const FACTOR_NAMES: Record<FactorId, string> = {
  'pressure-trend': 'Pressure trend',
  'pressure-level': 'Pressure level',
  moon: 'Moon',
  wind: 'Wind',
  water: 'Water temperature',
  air: 'Air temperature',
  season: 'Season',
};

export const moonText = (phase: number): string =>
  `${phaseName(phase)}, ${Math.round(100 * illumination(phase))}% lit`;

export function windText(speedMs: number, fromDeg: number | null): string {
  const from = fromDeg === null ? ', direction unknown' : ` from ${compassPoint(fromDeg)}`;
  return `${roundTo(speedMs, 1).toFixed(1)} m/s${from}`;
}

function trendText(hpa: number): string {
  const trend = trendOf(hpa);
  return trend === 'steady'
    ? `steady, ${signedHpa(hpa)} hPa in 3 h`
    : `${trend} ${Math.abs(hpa).toFixed(1)} hPa in 3 h`;
}

/** What each factor saw, in plain words. */
export function factorReadings(
  bite: Bite,
  species: Species,
  units: Units,
): Record<FactorId, string> {
  const { hour, pressureChangeHpa, waterTempC } = bite;
  const missing = hour ? 'not in the forecast' : 'no weather';
  const degrees = (celsius: number): string => measureText(celsius, 'temperature', units);
  const best = `best ${amountText(species.optimalWaterTempMinC, 'temperature', units)}–${degrees(species.optimalWaterTempMaxC)}`;
  const waterSource = hour?.waterTempC == null ? 'set by you' : 'from the forecast';
  return {
    'pressure-trend': pressureChangeHpa === null ? missing : trendText(pressureChangeHpa),
    'pressure-level': hour?.pressureHpa == null ? missing : `${hour.pressureHpa.toFixed(1)} hPa`,
    moon: moonText(bite.phase).toLowerCase(),
    wind: hour?.windMs == null ? missing : windText(hour.windMs, hour.windDirDeg),
    water:
      waterTempC === null
        ? `water temp unknown${hour ? ', tap to set it' : ''}`
        : `${degrees(waterTempC)} ${waterSource}, ${best}`,
    air: hour?.tempC == null ? missing : degrees(hour.tempC),
    season: `${format(bite.time, 'MMMM')} for ${species.name.toLowerCase()}`,
  };
}
