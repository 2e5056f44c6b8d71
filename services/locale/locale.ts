import { getLocales } from 'expo-localization';
import { Store } from '../store';
import { readHabits, type Habits } from './habits';

/** `region` is a country's two capital letters. */
export type DeviceLocale = Habits & { region: string | null };

const read = (): DeviceLocale => ({ ...readHabits(), region: getLocales()[0].regionCode });

export class Locale extends Store<DeviceLocale> {
  constructor() {
    super(read());
  }

  /** The user changes these in the system's settings, so with the app in the background. */
  reread(): void {
    const locale = read();
    if (JSON.stringify(locale) !== JSON.stringify(this.get())) this.set(locale);
  }
}
