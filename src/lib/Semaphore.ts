/** Admits up to `capacity` holders at a time, in order of arrival. */
export class Semaphore {
  private holderCount = 0;
  private readonly waiters: (() => void)[] = [];

  constructor(private readonly capacity: number) {}

  /** Resolves with the release function, which is idempotent. */
  async acquire(): Promise<() => void> {
    if (this.holderCount < this.capacity) this.holderCount++;
    else await new Promise<void>((resolve) => this.waiters.push(resolve));
    let isReleased = false;
    return () => {
      if (isReleased) return;
      isReleased = true;
      const admitNext = this.waiters.shift();
      if (admitNext) admitNext();
      else this.holderCount--;
    };
  }
}
