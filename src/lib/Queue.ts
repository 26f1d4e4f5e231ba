const MIN_COMPACTION_INDEX = 1024;

/** A first-in, first-out queue. Unlike `Array.shift`, `remove` takes constant time. */
export class Queue<Item> {
  private items: (Item | undefined)[] = [];
  private headIndex = 0;

  get size(): number {
    return this.items.length - this.headIndex;
  }

  add(item: Item): void {
    this.items.push(item);
  }

  /** Oldest first. */
  toArray(): Item[] {
    return this.items.slice(this.headIndex) as Item[];
  }

  clear(): void {
    this.items = [];
    this.headIndex = 0;
  }

  peek(): Item | undefined {
    return this.items[this.headIndex];
  }

  remove(): Item | undefined {
    if (this.size === 0) return undefined;
    const item = this.items[this.headIndex];
    this.items[this.headIndex++] = undefined;
    if (this.headIndex >= MIN_COMPACTION_INDEX && this.headIndex >= this.size) {
      this.items = this.items.slice(this.headIndex);
      this.headIndex = 0;
    }
    return item;
  }
}
