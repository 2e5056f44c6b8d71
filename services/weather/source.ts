import type { WeatherSnapshot } from '@/utils/weather/snapshot';

/** A failure rejects with an error whose message can be shown to the user. */
export interface WeatherSource {
  fetch(lat: number, lon: number): Promise<WeatherSnapshot>;
}

export const TIME_LIMIT_MS = 10_000;

export const TOO_SLOW = 'The weather service did not answer within 10 seconds.';
export const UNREACHABLE = 'You are offline, or the weather service cannot be reached.';
