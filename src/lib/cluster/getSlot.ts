import calculateSlot from 'cluster-key-slot';
import { type ByteString, toUint8Array } from '../bytes/byteString';

export const SLOT_COUNT = 16384;

export function getSlot(key: ByteString): number {
  // The library encodes a string as UTF-8 and only indexes a Buffer, so any byte array serves.
  return calculateSlot(
    toUint8Array(key) as Parameters<typeof calculateSlot>[0],
  );
}

/**
 * Returns a value that two keys share only if they share a slot. The library
 * can misread a key with an empty hash tag, such as `a{}{b}`; a MOVED reply
 * corrects its route, but it must not join a multi-key command.
 */
export function getSlotGroup(key: ByteString): number | ByteString {
  return key.includes('{}') ? key : getSlot(key);
}
