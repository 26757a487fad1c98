export function countOf<T>(items: readonly T[], test: (item: T, index: number) => unknown): number {
  let count = 0;
  for (let i = 0; i < items.length; i++) if (test(items[i]!, i)) count++;
  return count;
}

/** From 0 to 1, and 0 for an empty list. */
export function shareOf<T>(items: readonly T[], test: (item: T, index: number) => unknown): number {
  return countOf(items, test) / Math.max(items.length, 1);
}

/** At most `size` items, taken at even steps: enough to learn a file's habits from. */
export function sampleOf<T>(items: T[], size: number): T[] {
  if (items.length <= size) return items;
  return Array.from({ length: size }, (_, i) => items[Math.floor((i * items.length) / size)]!);
}

export function sumOf<T>(items: readonly T[], valueOf: (item: T, index: number) => number): number {
  return items.reduce((sum, item, index) => sum + valueOf(item, index), 0);
}

export function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}

/** The item with the highest score; the first of them on a tie. */
export function bestOf<T>(items: readonly T[], scoreOf: (item: T) => number): T | undefined {
  let best: T | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > bestScore) [best, bestScore] = [item, score];
  }
  return best;
}

/** The items, still in order, that measure at least `share` of the largest. */
export function nearLargest<T>(items: T[], share: number, sizeOf: (item: T) => number): T[] {
  const sizes = items.map(sizeOf);
  const largest = sizes.reduce((a, b) => Math.max(a, b), 0);
  return items.filter((_, i) => sizes[i]! > 0 && sizes[i]! >= share * largest);
}
