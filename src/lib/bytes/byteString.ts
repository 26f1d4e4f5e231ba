import { strFromU8, strToU8 } from 'fflate';

declare const byteStringBrand: unique symbol;

/**
 * Raw bytes, one per character (code points 0 to 255). Keys, fields and values
 * keep this type from socket to socket. It works as a Map key, in Redux state
 * and with `===`.
 */
export type ByteString = string & { readonly [byteStringBrand]: true };

export const EMPTY_BYTES = '' as ByteString;

const NON_ASCII = /[\u0080-\uffff]/;
const utf8Encoder = new TextEncoder();
const utf8Decoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** Brands a string that already holds one byte per character. */
export function asBytes(binaryString: string): ByteString {
  return binaryString as ByteString;
}

export function toUint8Array(bytes: ByteString): Uint8Array {
  return strToU8(bytes, true);
}

export function fromUint8Array(array: Uint8Array): ByteString {
  return asBytes(strFromU8(array, true));
}

export function encodeUtf8(text: string): ByteString {
  return NON_ASCII.test(text)
    ? fromUint8Array(utf8Encoder.encode(text))
    : asBytes(text);
}

/**
 * Invalid sequences become U+FFFD, so use this for server messages and for
 * bytes that `isPlainText` accepts. Show users' data with `toDisplayText`.
 */
export function decodeUtf8(bytes: ByteString): string {
  return NON_ASCII.test(bytes)
    ? utf8Decoder.decode(toUint8Array(bytes))
    : bytes;
}
