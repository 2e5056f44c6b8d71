/** Items of a lower rank come first, and those of one rank keep their order. */
export type Rank<T> = (item: T) => number;

/** With no JIT, a comparing function costs more than all else, so the engine sorts bare numbers. */
export function sortedBy<T>(list: T[], rankOf: Rank<T>): T[] {
  const { length } = list;
  const ranks = list.map(rankOf);
  const inOrder = new Float64Array(ranks).sort();
  const nextPlace = new Map<number, number>();
  for (let place = length - 1; place >= 0; place--) nextPlace.set(inOrder[place], place);

  const sorted = list.slice();
  for (let i = 0; i < length; i++) {
    const place = nextPlace.get(ranks[i]) as number;
    sorted[place] = list[i];
    nextPlace.set(ranks[i], place + 1);
  }
  return sorted;
}

/** Up to this many changes, finding each one's place beats going through the whole list. */
const FEW = 16;

function placeOf<T>(item: T, list: T[], rankOf: Rank<T>): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (rankOf(list[middle]) <= rankOf(item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A sorted list without the items that are gone and with those added. With no rank, these go last. */
export function withChanges<T>(list: T[], gone: T[], added: T[], rankOf: Rank<T> = () => 0): T[] {
  if (gone.length + added.length > FEW) {
    const unwanted = new Set(gone);
    return sortedBy(list.filter((item) => !unwanted.has(item)).concat(added), rankOf);
  }
  const changed = list.slice();
  for (const item of new Set(gone)) changed.splice(changed.indexOf(item), 1);
  for (const item of added) changed.splice(placeOf(item, changed, rankOf), 0, item);
  return changed;
}
