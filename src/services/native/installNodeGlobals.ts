// ssh2 reads the global Buffer as it loads, and calls methods of Node's Buffer
// that are undocumented. Importing quick-crypto also defines process.nextTick.
import { Buffer as PackageBuffer } from 'buffer';
import { Buffer as QuickBuffer } from 'react-native-quick-crypto';

const ENCODINGS = ['utf8', 'latin1', 'hex', 'base64'] as const;

function createNodeMethods(encoding: (typeof ENCODINGS)[number]) {
  return {
    [`${encoding}Slice`](this: Buffer, start?: number, end?: number) {
      return this.toString(encoding, start, end);
    },
    [`${encoding}Write`](
      this: Buffer,
      text: string,
      offset = 0,
      length?: number,
    ) {
      return this.write(text, offset, length ?? this.length - offset, encoding);
    },
  };
}

Object.assign(globalThis, { Buffer: QuickBuffer });

// readable-stream and asn1 hand ssh2 instances of the `buffer` package.
for (const prototype of [
  QuickBuffer.prototype,
  PackageBuffer.prototype,
] as object[]) {
  Object.assign(prototype, ...ENCODINGS.map(createNodeMethods));
}
