import type { Vault } from '../storage/vault';

/** Whether so many of the loaded spots, catches and plans were added or changed after a time, or ever. */
export function hasUnsaved(
  { spots, catches, plans }: Vault,
  atLeast: number,
  time: number = -Infinity,
): boolean {
  let count = 0;
  return [spots, catches, plans].some((collection) =>
    collection.get().items.some(({ updatedAt }) => updatedAt > time && ++count === atLeast),
  );
}
