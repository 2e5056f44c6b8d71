import { isLocationAllowed, Locator } from '../location/locator';
import { Places } from '../location/places';
import type { Vault } from '../storage/vault';
import { NO_CACHE, SealedCache } from './cache';
import { Forecaster } from './forecaster';
import { weatherSetup, type WeatherSetup } from './setup';

/** The user's position, the forecast's place, and its weather. */
export type ForecastServices = {
  locator: Locator;
  places: Places;
  forecaster: Forecaster;
  weather: WeatherSetup;
  /** On opening and on return to the foreground: a new fix, and new weather if that is due. */
  resume: () => void;
  /** The same, because the user asked: the weather is fetched whatever its age. */
  refresh: () => Promise<void>;
  close: () => Promise<void>;
};

/** Resolves with the place and its cached weather ready. */
export async function openForecast(vault: Vault): Promise<ForecastServices> {
  const weather = weatherSetup();
  const locator = new Locator(vault.privateValues, await isLocationAllowed());
  const places = new Places(vault, locator);
  const forecaster = new Forecaster(
    weather.source,
    weather.sample ? NO_CACHE : new SealedCache(vault.cacheFile),
  );

  const follow = (): Promise<void> => forecaster.show(places.get().place);
  await places.restore();
  await follow();
  const unfollow = places.subscribe(follow);

  return {
    locator,
    places,
    forecaster,
    weather,
    resume() {
      void locator.locate({ ask: false });
      void forecaster.refreshIfDue();
    },
    refresh() {
      void locator.locate({ ask: false });
      return forecaster.refresh();
    },
    async close() {
      unfollow();
      await forecaster.show(null);
      locator.forget();
    },
  };
}
