import type { Vault } from '../storage/vault';

/** How many of the loaded spots, catches and plans were added or changed after a time, or ever. */
export function countSince({ spots, catches, plans }: Vault, time: number = -Infinity): number {
  let count = 0;
  for (const collection of [spots, catches, plans])
    for (const { updatedAt } of collection.get().items) if (updatedAt > time) count++;
  return count;
}
