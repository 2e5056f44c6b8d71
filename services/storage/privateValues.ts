import type { Fix, Point } from '@/utils/geography';
import type { Viewport } from '@/utils/map/viewport';
import type { Collection } from './collection';

/** What the user asked the forecast to follow. */
export type PlaceChoice = { kind: 'position' } | { kind: 'point' } | { kind: 'spot'; id: string };

/** Single values that give away a location, and so are sealed instead of being settings. */
type Values = {
  /** Written with a new key, so that there is always a row to test the key on. */
  keyCheck: true;
  choice: PlaceChoice;
  manualPoint: Point;
  lastFix: Fix | null;
  mapView: Viewport;
};

export type SecretRow = { id: string; value: unknown };

export class PrivateValues {
  constructor(private readonly rows: Collection<SecretRow>) {}

  read<Name extends keyof Values>(name: Name): Values[Name] | undefined {
    return this.rows.peek(name)?.value as Values[Name] | undefined;
  }

  write<Name extends keyof Values>(name: Name, value: Values[Name]): Promise<void> {
    return this.rows.save({ id: name, value });
  }

  /** For what the app notes by itself. If the write fails, the next launch has an older value. */
  note<Name extends 'lastFix' | 'mapView'>(name: Name, value: Values[Name]): void {
    this.write(name, value).catch(() => undefined);
  }
}
