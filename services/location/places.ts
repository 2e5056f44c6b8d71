import { isPresent, type Point } from '@/utils/geography';
import { weatherCell } from '@/utils/weather/snapshot';
import type { PlaceChoice } from '../storage/privateValues';
import type { Vault } from '../storage/vault';
import { Store } from '../store';
import type { Locator } from './locator';

export type Place = Point &
  ({ kind: 'spot'; name: string } | { kind: 'position'; takenAt: number } | { kind: 'point' });

/** The forecast's place: the chosen one, else the fix, else the last manual point. */
export class Places extends Store<{ place: Place | null }> {
  constructor(
    private readonly vault: Vault,
    private readonly locator: Locator,
  ) {
    super({ place: null });
  }

  async restore(): Promise<void> {
    const choice = this.vault.privateValues.read('choice');
    if (choice?.kind === 'spot') await this.vault.spots.loadOne(choice);
    this.vault.spots.subscribe(this.update);
    this.locator.subscribe(this.update);
    this.update();
  }

  async choose(choice: PlaceChoice): Promise<void> {
    await this.vault.privateValues.write(
      'choice',
      choice.kind === 'spot' ? { ...choice, ...this.vault.spots.bookmark(choice.id) } : choice,
    );
    this.update();
  }

  /** A point picked for lack of a fix gives way to one. A point picked despite a fix stays. */
  async pick({ lat, lon }: Point): Promise<void> {
    const { fix, failure } = this.locator.get();
    await this.vault.privateValues.write('manualPoint', { lat, lon });
    await this.choose({ kind: fix && !failure ? 'point' : 'position' });
  }

  private resolve(): Place | null {
    const { privateValues, spots } = this.vault;
    const [choice, manual] = [privateValues.read('choice'), privateValues.read('manualPoint')];
    const spot = choice?.kind === 'spot' && spots.find(choice.id);
    if (spot) return { kind: 'spot', name: spot.name, lat: spot.lat, lon: spot.lon };

    const { fix, failure } = this.locator.get();
    if (manual && (choice?.kind === 'point' || !fix || failure))
      return { kind: 'point', ...manual };
    return fix && { kind: 'position', lat: fix.lat, lon: fix.lon, takenAt: fix.takenAt };
  }

  private readonly update = (): void => {
    const [shown, place] = [this.get().place, this.resolve()];
    // While the map watches the position, the forecast need not follow every few metres.
    const same =
      shown?.kind === 'position' && place?.kind === 'position'
        ? weatherCell(shown).id === weatherCell(place).id && isPresent(shown, place.takenAt)
        : JSON.stringify(shown) === JSON.stringify(place);
    if (!same) this.set({ place });
  };
}
