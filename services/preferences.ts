import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { SPECIES } from '@/utils/species';
import { Store } from './store';

const Schema = v.object({
  units: v.picklist(['metric', 'imperial']),
  pxPerMm: v.nullable(v.pipe(v.number(), v.minValue(1), v.maxValue(30))),
  defaultSpeciesId: v.picklist(SPECIES.map(({ id }) => id)),
  manualWaterTempC: v.nullable(v.number()),
  mapStyle: v.picklist(['standard', 'satellite', 'grid']),
  lockEnabled: v.boolean(),
  onboarded: v.boolean(),
});

export type Choices = v.InferOutput<typeof Schema>;

const DEFAULTS: Choices = {
  units: 'metric',
  pxPerMm: null,
  defaultSpeciesId: 'pike',
  manualWaterTempC: null,
  mapStyle: 'standard',
  lockEnabled: false,
  onboarded: false,
};

/** For an entry that is there but unreadable. Damage must never switch the lock off. */
const WHEN_DAMAGED: Choices = { ...DEFAULTS, lockEnabled: true, onboarded: true };

const NAMES = Object.keys(DEFAULTS) as (keyof Choices)[];

/** Settings, one JSON entry each so that damage to one spares the rest. None reveals a place. */
export class Preferences extends Store<Choices & { damaged: boolean }> {
  private unreadable: (keyof Choices)[] = [];

  constructor() {
    super({ ...DEFAULTS, damaged: false });
  }

  async load(): Promise<void> {
    const stored = new Map(await AsyncStorage.multiGet(NAMES));
    this.unreadable = [];
    const entries = NAMES.map((name) => {
      const text = stored.get(name) ?? JSON.stringify(DEFAULTS[name]);
      const result = v.safeParse(v.pipe(v.string(), v.parseJson(), Schema.entries[name]), text);
      if (!result.success) this.unreadable.push(name);
      return [name, result.success ? result.output : WHEN_DAMAGED[name]];
    });
    this.set({ ...Object.fromEntries(entries), damaged: this.unreadable.length > 0 });
  }

  async change(choices: Partial<Choices>): Promise<void> {
    await AsyncStorage.multiSet(
      Object.entries(choices).map(([name, value]) => [name, JSON.stringify(value)]),
    );
    this.set(choices);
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
