import type { CatchDraft } from '@/utils/forms/catch';
import type { Fix, Point } from '@/utils/geography';
import type { Viewport } from '@/utils/map/viewport';
import type { Bookmark, Collection } from './collection';

/** What the user asked the forecast to follow. */
export type PlaceChoice = { kind: 'position' } | { kind: 'point' } | ({ kind: 'spot' } & Bookmark);

/** Single values that are private, and so are sealed instead of being settings. */
type Values = {
  choice: PlaceChoice;
  manualPoint: Point;
  lastFix: Fix | null;
  mapView: Viewport;
  catchDraft: CatchDraft | null;
};

export type ValueRow = { id: string; value: unknown };

export class PrivateValues {
  constructor(readonly rows: Collection<ValueRow>) {}

  read<Name extends keyof Values>(name: Name): Values[Name] | undefined {
    return this.rows.find(name)?.value as Values[Name] | undefined;
  }

  write<Name extends keyof Values>(name: Name, value: Values[Name]): Promise<void> {
    return this.rows.save({ id: name, value });
  }

  /** For what the app notes by itself. If the write fails, the next launch has an older value. */
  note<Name extends keyof Values>(name: Name, value: Values[Name]): void {
    this.write(name, value).catch(() => undefined);
  }
}
