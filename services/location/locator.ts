import * as Location from 'expo-location';
import { isPresent, type Fix } from '@/utils/geography';
import type { Result } from '@/utils/result';
import { weatherCell } from '@/utils/weather/snapshot';
import type { PrivateValues } from '../storage/privateValues';
import { Store } from '../store';
import { withinTime } from '../timeLimit';
import { takeFix, watchFixes } from './receiver';

const LOCATION_FAILURES = {
  denied: 'Location is not allowed for this app. You can allow it in your phone’s settings.',
  off: 'Location is switched off on this device.',
  slow: 'No position fix yet. Open sky helps.',
};

export type Position = {
  /** The latest fix, which may be from an earlier launch. */
  fix: Fix | null;
  locating: boolean;
  failure: keyof typeof LOCATION_FAILURES | null;
};

const FIX_LIMIT_MS = 15_000;

export const isLocationAllowed = (): Promise<boolean> =>
  Location.getForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

export class Locator extends Store<Position> {
  /** Once permission is withdrawn, the fix from an earlier launch is not used either. */
  constructor(
    private readonly privateValues: PrivateValues,
    allowed: boolean,
  ) {
    super({
      fix: (allowed && privateValues.read('lastFix')) || null,
      locating: false,
      failure: null,
    });
  }

  /** Takes one fix. With `ask`, the system may show its permission dialog. */
  async locate({ ask }: { ask: boolean }): Promise<Result<Fix>> {
    this.set({ locating: true });
    try {
      if (!(await Location.hasServicesEnabledAsync())) return this.fail('off');
      const { granted } = await (ask
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
      if (!granted) return this.fail('denied');
      // A fix that comes after the limit is still welcome.
      return { value: await withinTime(FIX_LIMIT_MS, takeFix().then(this.accept)) };
    } catch {
      return this.fail('slow');
    }
  }

  /** Where the user stands now, never a remembered position. */
  async presentFix(): Promise<Result<Fix>> {
    const { fix: watched } = this.get();
    if (watched && Math.abs(Date.now() - watched.takenAt) < 3000) return { value: watched };
    const fix = await this.locate({ ask: true });
    return 'error' in fix || isPresent(fix.value, Date.now())
      ? fix
      : { error: 'The only fix is over a minute old. Wait under open sky, then try again.' };
  }

  /** Follows the position, if that is allowed, until the returned function is called. */
  watch(): () => void {
    const begin = (): Promise<(() => void) | null> =>
      isLocationAllowed()
        .then((allowed) => (allowed ? watchFixes(this.accept) : null))
        .catch(() => null);
    let watching = begin();
    // Permission may be given while the map is open.
    const unsubscribe = this.subscribe(() => {
      if (!this.get().failure) watching = watching.then((stop) => stop ?? begin());
    });
    return () => {
      unsubscribe();
      void watching.then((stop) => stop?.());
    };
  }

  forget(): void {
    this.set({ fix: null });
  }

  private readonly accept = (fix: Fix): Fix => {
    const stored = this.privateValues.read('lastFix');
    // A watch reports every few seconds, which is no reason to write to disk.
    const worthKeeping =
      !stored || weatherCell(stored).id !== weatherCell(fix).id || !isPresent(stored, fix.takenAt);
    if (worthKeeping) this.privateValues.note('lastFix', fix);
    this.set({ fix, locating: false, failure: null });
    return fix;
  };

  private fail(failure: keyof typeof LOCATION_FAILURES): Result<Fix> {
    if (failure === 'denied' && this.privateValues.read('lastFix'))
      this.privateValues.note('lastFix', null);
    this.set({ locating: false, failure, ...(failure === 'denied' && { fix: null }) });
    return { error: LOCATION_FAILURES[failure] };
  }
}
