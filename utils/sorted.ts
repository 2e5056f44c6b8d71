export type Order<T> = (a: T, b: T) => number;

/** Up to this many changes, finding each one's place beats going through the whole list. */
const FEW = 16;

function placeOf<T>(item: T, list: T[], order: Order<T>): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (order(list[middle], item) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A sorted list without the items that are gone and with those added. With no order, these go last. */
export function withChanges<T>(list: T[], gone: T[], added: T[], order: Order<T> = () => 0): T[] {
  if (gone.length + added.length > FEW) {
    const unwanted = new Set(gone);
    return list
      .filter((item) => !unwanted.has(item))
      .concat(added)
      .sort(order);
  }
  const changed = list.slice();
  for (const item of new Set(gone)) changed.splice(changed.indexOf(item), 1);
  for (const item of added) changed.splice(placeOf(item, changed, order), 0, item);
  return changed;
}
