const POLYNOMIAL = 0xedb88320;

const REMAINDER_BY_BYTE = Uint32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
  }
  return remainder;
});

/** Continues the CRC-32 of RFC 1952 over `chunk`. The CRC of no bytes is 0. */
export function updateCrc32(crc: number, chunk: Uint8Array): number {
  let remainder = ~crc;
  for (let index = 0; index < chunk.length; index++) {
    const byte = (remainder ^ (chunk[index] ?? 0)) & 0xff;
    remainder = (remainder >>> 8) ^ (REMAINDER_BY_BYTE[byte] ?? 0);
  }
  return ~remainder >>> 0;
}
