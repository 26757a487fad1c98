/** How many items of a sorted list have a key of at most `limit`. */
export function countUpTo<T>(items: readonly T[], limit: number, keyOf: (item: T) => number) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keyOf(items[middle]!) <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The last item of a sorted list with a key of at most `limit`. */
export function lastUpTo<T>(items: readonly T[], limit: number, keyOf: (item: T) => number) {
  const count = countUpTo(items, limit, keyOf);
  return count > 0 ? items[count - 1] : undefined;
}

export const tickOf = (item: { tick: number }) => item.tick;
export const byTick = (a: { tick: number }, b: { tick: number }) => a.tick - b.tick;

/** As `lists.flat()`, which engines run many times slower. */
export function joined<T>(lists: readonly (readonly T[])[]): T[] {
  const all: T[] = [];
  for (const list of lists) for (let i = 0; i < list.length; i++) all.push(list[i]!);
  return all;
}
