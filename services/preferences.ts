import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { SPECIES } from '@/utils/content/species';
import { Store } from './store';

const Schema = v.object({
  units: v.picklist(['metric', 'imperial']),
  pxPerMm: v.nullable(v.pipe(v.number(), v.minValue(1), v.maxValue(30))),
  /** The screen's short side, in points, when the ruler was calibrated. */
  calibratedScreenPt: v.nullable(v.pipe(v.number(), v.minValue(1))),
  defaultSpeciesId: v.picklist(SPECIES.map(({ id }) => id)),
  /** Chosen on the dashboard. Null follows the default. */
  targetSpeciesId: v.nullable(v.string()),
  recentSpeciesIds: v.array(v.string()),
  manualWaterTempC: v.nullable(v.number()),
  /** Null for a value of unknown age. */
  manualWaterSetAt: v.nullable(v.number()),
  mapStyle: v.picklist(['standard', 'satellite', 'grid']),
  lockEnabled: v.boolean(),
  onboarded: v.boolean(),
});

export type Settings = v.InferOutput<typeof Schema>;

const DEFAULTS: Settings = {
  units: 'metric',
  pxPerMm: null,
  calibratedScreenPt: null,
  defaultSpeciesId: 'pike',
  targetSpeciesId: null,
  recentSpeciesIds: [],
  manualWaterTempC: null,
  manualWaterSetAt: null,
  mapStyle: 'standard',
  lockEnabled: false,
  onboarded: false,
};

/** For an entry that is there but unreadable. Damage must never switch the lock off. */
const WHEN_DAMAGED: Settings = { ...DEFAULTS, lockEnabled: true, onboarded: true };

const NAMES = Object.keys(DEFAULTS) as (keyof Settings)[];

/** Settings, one JSON entry each so that damage to one spares the rest. None reveals a place. */
export class Preferences extends Store<Settings & { damaged: boolean }> {
  private unreadable: (keyof Settings)[] = [];

  constructor(private readonly region: string | null) {
    super({ ...DEFAULTS, damaged: false });
  }

  async load(): Promise<void> {
    const stored = new Map(await AsyncStorage.multiGet(NAMES));
    const isNew = stored.get('onboarded') == null;
    const defaults = { ...DEFAULTS, ...(isNew && this.region === 'US' && { units: 'imperial' }) };
    this.unreadable = [];
    const entries = NAMES.map((name) => {
      const text = stored.get(name) ?? JSON.stringify(defaults[name]);
      const result = v.safeParse(v.pipe(v.string(), v.parseJson(), Schema.entries[name]), text);
      if (!result.success) this.unreadable.push(name);
      return [name, result.success ? result.output : WHEN_DAMAGED[name]];
    });
    this.set({ ...Object.fromEntries(entries), damaged: this.unreadable.length > 0 });
  }

  async change(choices: Partial<Settings>): Promise<void> {
    await AsyncStorage.multiSet(
      Object.entries(choices).map(([name, value]) => [name, JSON.stringify(value)]),
    );
    this.set(choices);
  }

  /** The units that the region suggested are stored, so that they outlast a move. */
  finishOnboarding(): Promise<void> {
    return this.change({ units: this.get().units, onboarded: true });
  }

  /** Stores the values in use over the unreadable ones, once the user has been told. */
  async repair(): Promise<void> {
    await this.change(Object.fromEntries(this.unreadable.map((name) => [name, this.get()[name]])));
    this.set({ damaged: false });
  }

  async erase(): Promise<void> {
    await AsyncStorage.multiRemove(NAMES);
    await this.load();
  }
}
