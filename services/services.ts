import { loadAndSweep } from './catchLog';
import { isLocationAllowed, Locator } from './location/locator';
import { Places } from './location/places';
import { openVault, type Vault } from './storage/vault';
import { SpotUndo } from './undo';
import { NO_CACHE, SealedCache } from './weather/cache';
import { Forecaster } from './weather/forecaster';
import { weatherSetup, type WeatherSetup } from './weather/setup';

/** The angler's data once it is unlocked, with the services that work on it. */
export type Services = {
  vault: Vault;
  locator: Locator;
  places: Places;
  forecaster: Forecaster;
  weather: WeatherSetup;
  undo: SpotUndo;
  /** Decrypts the rest in the background. The dashboard calls it once it is on screen. */
  preload: () => Promise<void>;
  /** On opening and on return to the foreground: a new fix, and new weather if that is due. */
  resume: () => void;
  /** The same, because the user asked: the weather is fetched whatever its age. */
  refresh: () => Promise<void>;
  close: () => Promise<void>;
};

/** Resolves with the place and its cached weather ready, having read nothing else. */
export async function openServices(): Promise<Services> {
  const [vault, locationAllowed] = await Promise.all([openVault(), isLocationAllowed()]);
  const weather = weatherSetup();
  const locator = new Locator(vault.privateValues, locationAllowed);
  const places = new Places(vault, locator);
  const forecaster = new Forecaster(
    weather.source,
    weather.sample ? NO_CACHE : new SealedCache(vault),
  );
  const undo = new SpotUndo(vault);

  const follow = (): Promise<void> => forecaster.show(places.get().place);
  await places.restore().catch(async (error: unknown) => {
    await vault.close();
    throw error;
  });
  await follow();
  const unfollow = places.subscribe(follow);

  let preloading: Promise<void> | undefined;
  return {
    vault,
    locator,
    places,
    forecaster,
    weather,
    undo,
    preload: () => (preloading ??= loadAndSweep(vault)),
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
      undo.clear();
      await forecaster.show(null);
      await vault.close();
      locator.forget();
    },
  };
}
