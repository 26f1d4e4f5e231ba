/** Splits `items` in order. A chunk exceeds `limits.byteCount` only if it has a single item. */
export function splitIntoChunks<Item>(
  items: readonly Item[],
  limits: { count: number; byteCount: number },
  getByteCount: (item: Item) => number,
): Item[][] {
  const chunks: Item[][] = [];
  let chunk: Item[] = [];
  let byteCount = Infinity;
  for (const item of items) {
    byteCount += getByteCount(item);
    if (chunk.length >= limits.count || byteCount > limits.byteCount) {
      chunk = [];
      chunks.push(chunk);
      byteCount = getByteCount(item);
    }
    chunk.push(item);
  }
  return chunks;
}
