import type { ByteString } from '../bytes/byteString';

/** Distinct key names in the order that they were found. */
export class KeyList {
  /** The total length of the names held. */
  byteCount = 0;

  /** Includes removed names, so that a restored key returns to its position. */
  private orderedNames: ByteString[] = [];
  private readonly isListedByName = new Map<ByteString, boolean>();
  private listedCount = 0;
  private snapshot?: readonly ByteString[];

  get size(): number {
    return this.listedCount;
  }

  has(name: ByteString): boolean {
    return this.isListedByName.get(name) === true;
  }

  /** Returns the same array until the list changes. */
  getNames(): readonly ByteString[] {
    this.snapshot ??=
      this.listedCount === this.orderedNames.length
        ? this.orderedNames.slice()
        : this.orderedNames.filter((name) => this.has(name));
    return this.snapshot;
  }

  /** Returns the names that were not listed before. */
  append(names: readonly ByteString[]): ByteString[] {
    return names.filter((name) => {
      if (!this.isListedByName.has(name)) this.orderedNames.push(name);
      return this.setListed(name, true);
    });
  }

  /** Returns true if a name was inserted at the top, rather than restored or already listed. */
  prepend(names: readonly ByteString[]): boolean {
    const newNames = names.filter((name) => !this.isListedByName.has(name));
    this.orderedNames = newNames.concat(this.orderedNames);
    for (const name of names) this.setListed(name, true);
    return newNames.length > 0;
  }

  remove(names: readonly ByteString[]): void {
    for (const name of names) this.setListed(name, false);
  }

  /** Puts `newName` at the position of `name`, which must be listed. */
  replace(name: ByteString, newName: ByteString): void {
    this.orderedNames = this.orderedNames.filter((other) => other !== newName);
    this.orderedNames.splice(this.orderedNames.indexOf(name), 0, newName);
    this.setListed(name, false);
    this.setListed(newName, true);
  }

  /** Returns true if anything changed. */
  private setListed(name: ByteString, isListed: boolean): boolean {
    if (this.has(name) === isListed) return false;
    if (!this.isListedByName.has(name)) this.byteCount += name.length;
    this.isListedByName.set(name, isListed);
    this.listedCount += isListed ? 1 : -1;
    this.snapshot = undefined;
    return true;
  }
}
