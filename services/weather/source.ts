import type { WeatherSnapshot } from '@/utils/weather/snapshot';

/** A failure rejects with a `WeatherError`. */
export interface WeatherSource {
  fetch(lat: number, lon: number): Promise<WeatherSnapshot>;
}

export const TIME_LIMIT_MS = 10_000;
