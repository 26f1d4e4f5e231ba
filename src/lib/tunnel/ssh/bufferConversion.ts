import { asBytes, toUint8Array, type ByteString } from '../../bytes/byteString';

/** Shares the memory of `array`. */
function createBufferView(array: Uint8Array): Buffer {
  return Buffer.from(array.buffer, array.byteOffset, array.length);
}

export function toBuffer(bytes: ByteString): Buffer {
  return createBufferView(toUint8Array(bytes));
}

/**
 * Goes through base64, which the phone's global Buffer encodes natively.
 * readable-stream emits the `buffer` package's class, which does not.
 */
export function fromBuffer(chunk: Uint8Array): ByteString {
  return asBytes(atob(createBufferView(chunk).toString('base64')));
}
