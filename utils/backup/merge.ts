import type { Settings } from '../settings';
import type { Manifest } from './contents';

type Mergeable = { id: string; updatedAt?: number; spotId?: string | null };

/**
 * What to store of a backup's records: those that are new here, and those that were edited later.
 * A record that lost its spot here, when that was deleted, gets it back along with the spot.
 */
export function winners<T extends Mergeable>(
  incoming: T[],
  here: (id: string) => T | undefined,
): T[] {
  return incoming.flatMap((record) => {
    const own = here(record.id);
    const lead = (record.updatedAt ?? 0) - (own?.updatedAt ?? 0);
    if (!own || lead > 0) return [record];
    return lead === 0 && own.spotId === null && record.spotId
      ? [{ ...own, spotId: record.spotId }]
      : [];
  });
}

/** The backup's settings that were changed later than here, or that were never chosen here. */
export function settingsToRestore(
  { editedAt: theirs, ...incoming }: Manifest['settings'],
  here: Settings,
  initial: Settings,
): Partial<Settings> {
  const editedAt = { ...here.editedAt };
  const taken = (Object.keys(incoming) as (keyof typeof incoming)[]).filter((name) =>
    name in editedAt
      ? (theirs[name] ?? 0) > editedAt[name]
      : name in theirs || JSON.stringify(here[name]) === JSON.stringify(initial[name]),
  );
  for (const name of taken) editedAt[name] = theirs[name] ?? 0;
  return { ...Object.fromEntries(taken.map((name) => [name, incoming[name]])), editedAt };
}
