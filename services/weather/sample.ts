import { UserError } from '@/utils/errors';
import { roundTo } from '@/utils/numbers';
import { HOUR } from '@/utils/time';
import { weatherCell, type WeatherHour } from '@/utils/weather/snapshot';
import { TIME_LIMIT_MS, TOO_SLOW, UNREACHABLE, type WeatherSource } from './source';

export type SampleMode = 'whole' | 'partial' | 'error' | 'timeout';

/** Mild days, with a front that passes on the second. */
function sampleHour(start: number, i: number): WeatherHour {
  const daily = Math.sin((i / 24) * 2 * Math.PI);
  const front = Math.exp(-(((i - 32) / 7) ** 2));
  return {
    time: start + i * HOUR,
    tempC: roundTo(14 + 4 * daily - 3 * front, 1),
    pressureHpa: roundTo(1016 + 1.5 * Math.sin(i / 3) - 11 * front, 1),
    windMs: roundTo(4 + 2 * daily + 8 * front, 1),
    windDirDeg: (200 + 3 * i) % 360,
    humidity: Math.round(68 - 10 * daily + 20 * front),
    waterTempC: null,
    gustMs: null,
    rainMm: null,
    weatherCode: null,
  };
}

/** The stand-in for the demo and tests: the same 72 hours, starting with the present one. */
export function sampleSource(mode: SampleMode = 'whole'): WeatherSource {
  return {
    async fetch(lat, lon) {
      if (mode === 'error') throw new UserError(UNREACHABLE);
      if (mode === 'timeout') {
        await new Promise((resolve) => setTimeout(resolve, TIME_LIMIT_MS));
        throw new UserError(TOO_SLOW);
      }
      const fetchedAt = Date.now();
      const hours = Array.from({ length: 72 }, (_, i) =>
        sampleHour(fetchedAt - (fetchedAt % HOUR), i),
      );
      const kept = mode === 'partial' ? hours.filter((_, i) => i < 12 && i % 4 !== 3) : hours;
      return { ...weatherCell({ lat, lon }), fetchedAt, hours: kept };
    },
  };
}
