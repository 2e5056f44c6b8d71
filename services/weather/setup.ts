import { endpointSource } from './endpoint';
import { sampleSource } from './sample';
import type { WeatherSource } from './source';

export type WeatherSetup = { source: WeatherSource | null; sample: boolean; credit: string | null };

/** What the owner configured at build time. No host is built in. */
export function weatherSetup(): WeatherSetup {
  if (process.env.EXPO_PUBLIC_WEATHER_SAMPLE === '1')
    return { source: sampleSource('week'), sample: true, credit: null };
  const template = process.env.EXPO_PUBLIC_WEATHER_URL?.trim();
  return {
    source: template ? endpointSource(template) : null,
    sample: false,
    credit: process.env.EXPO_PUBLIC_WEATHER_CREDIT || null,
  };
}
