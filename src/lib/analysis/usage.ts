/** The number of keys in a group, and the sum of their MEMORY USAGE. */
export interface Usage {
  keyCount: number;
  byteCount: number;
}

export function createUsage(): Usage {
  return { keyCount: 0, byteCount: 0 };
}

export function addUsage(usage: Usage, byteCount: number, keyCount = 1): void {
  usage.keyCount += keyCount;
  usage.byteCount += byteCount;
}

/** Largest first. The key count decides if sizes are equal or unavailable. */
export function compareUsage(first: Usage, second: Usage): number {
  return second.byteCount - first.byteCount || second.keyCount - first.keyCount;
}

/** Inserts `item` into `ranking`, which stays sorted by `compareUsage` and at most `maxLength` long. */
export function insertRanked<Item extends Usage>(
  ranking: Item[],
  item: Item,
  maxLength: number,
): void {
  const lastItem = ranking[maxLength - 1];
  if (lastItem && compareUsage(item, lastItem) >= 0) return;
  const index = ranking.findIndex((other) => compareUsage(item, other) < 0);
  ranking.splice(index < 0 ? ranking.length : index, 0, item);
  if (ranking.length > maxLength) ranking.pop();
}
