import { setImmediate as turn } from 'node:timers/promises';

/** Once the forecaster has had the turns to decide on a request, and any that it made is over. */
export async function whenSettled(forecaster) {
  for (let quiet = 0; quiet < 25; quiet = forecaster.get().refreshing ? 0 : quiet + 1) await turn();
}
