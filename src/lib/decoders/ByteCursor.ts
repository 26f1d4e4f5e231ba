import { asBytes, type ByteString } from '../bytes/byteString';
import { escapeBytes } from '../bytes/escapedText';
import { formatHex } from '../bytes/hex';
import { DecodeError } from './DecodeError';

const floatView = new DataView(new ArrayBuffer(8));

/** Reads a `ByteString` from start to end. A read past the end throws `DecodeError`. */
export class ByteCursor {
  constructor(
    readonly bytes: ByteString,
    public offset = 0,
  ) {}

  get isAtEnd(): boolean {
    return this.offset >= this.bytes.length;
  }

  throwCorrupt(message: string, offset = this.offset): never {
    throw new DecodeError('corrupt', offset, message);
  }

  /** For the tag that was just read. */
  throwUnsupportedTag(): never {
    const offset = this.offset - 1;
    const hex = formatHex(this.bytes.charCodeAt(offset));
    throw new DecodeError('unsupported', offset, `Unsupported tag 0x${hex}`);
  }

  /** Returns the offset of the first skipped byte. */
  skip(byteCount: number): number {
    const start = this.offset;
    if (!(byteCount >= 0 && start + byteCount <= this.bytes.length)) {
      const remainingCount = this.bytes.length - start;
      this.throwCorrupt(
        `Expected ${byteCount} more bytes, but ${remainingCount} remain`,
      );
    }
    this.offset = start + byteCount;
    return start;
  }

  readByte(): number {
    return this.bytes.charCodeAt(this.skip(1));
  }

  readCharacter(): string {
    return this.bytes[this.skip(1)] ?? '';
  }

  readBytes(byteCount: number): ByteString {
    return asBytes(this.bytes.slice(this.skip(byteCount), this.offset));
  }

  readRest(): ByteString {
    return this.readBytes(this.bytes.length - this.offset);
  }

  /** Also consumes the one-byte `delimiter`. */
  readUntil(delimiter: string): ByteString {
    const start = this.offset;
    const end = this.bytes.indexOf(delimiter, start);
    if (end < 0) this.throwExpected(delimiter);
    this.offset = end + 1;
    return asBytes(this.bytes.slice(start, end));
  }

  /** Consumes `expected` if it is next. */
  accept(expected: string): boolean {
    const isNext = this.bytes.startsWith(expected, this.offset);
    if (isNext) this.offset += expected.length;
    return isNext;
  }

  expect(expected: string): void {
    if (!this.accept(expected)) this.throwExpected(expected);
  }

  expectEnd(): void {
    if (!this.isAtEnd) this.throwCorrupt('Unexpected bytes after the value');
  }

  /** Big-endian. Exact for up to 6 bytes. */
  readUint(byteCount: number): number {
    let value = 0;
    for (let index = this.skip(byteCount); index < this.offset; index++) {
      value = value * 256 + this.bytes.charCodeAt(index);
    }
    return value;
  }

  /** Little-endian. Exact for up to 6 bytes. */
  readUintLE(byteCount: number): number {
    const start = this.skip(byteCount);
    let value = 0;
    for (let index = this.offset - 1; index >= start; index--) {
      value = value * 256 + this.bytes.charCodeAt(index);
    }
    return value;
  }

  /** Big-endian two's complement, of up to 4 bytes. */
  readInt(byteCount: number): number {
    const shift = 32 - byteCount * 8;
    return (this.readUint(byteCount) << shift) >> shift;
  }

  /** Big-endian. */
  readUint64(): bigint {
    return (BigInt(this.readUint(4)) << 32n) | BigInt(this.readUint(4));
  }

  readInt64(): bigint {
    return BigInt.asIntN(64, this.readUint64());
  }

  readFloat(byteCount: 4 | 8, isLittleEndian = false): number {
    const start = this.skip(byteCount);
    for (let index = 0; index < byteCount; index++) {
      floatView.setUint8(index, this.bytes.charCodeAt(start + index));
    }
    return byteCount === 4
      ? floatView.getFloat32(0, isLittleEndian)
      : floatView.getFloat64(0, isLittleEndian);
  }

  /** A base-128 varint of up to 10 bytes. Exact up to 2^53. */
  readVarint(): number {
    let value = 0;
    for (let index = 0, factor = 1; index < 10; index++, factor *= 128) {
      const byte = this.readByte();
      value += (byte & 0x7f) * factor;
      if (byte < 0x80) return value;
    }
    return this.throwCorrupt('A varint is longer than 10 bytes');
  }

  private throwExpected(expected: string): never {
    return this.throwCorrupt(`Expected ${escapeBytes(asBytes(expected))}`);
  }
}
