import { gzipSync } from 'node:zlib';
import { fromUint8Array } from '../../src/lib/bytes/byteString';
import type { Command } from '../../src/lib/resp/encodeCommands';
import { DAY } from './sampleValues';

/** Written by Java's ObjectOutputStream. */
const SPRING_SESSION =
  'rO0ABXNyABFqYXZhLnV0aWwuSGFzaE1hcAUH2sHDFmDRAwACRgAKbG9hZEZhY3RvckkACXRocmVzaG9sZHhwP0AAAAAAAAx3CAAAABAAAAAEdAAMY3JlYXRpb25UaW1lc3IADmphdmEubGFuZy5Mb25nO4vkkMyPI98CAAFKAAV2YWx1ZXhyABBqYXZhLmxhbmcuTnVtYmVyhqyVHQuU4IsCAAB4cAAAAZt8qYyIdAAFcm9sZXNzcgATamF2YS51dGlsLkFycmF5TGlzdHiB0h2Zx2GdAwABSQAEc2l6ZXhwAAAAAncEAAAAAnQAAWF0AAFieHQACmxhc3RBY2Nlc3NzcgANamF2YS50aW1lLlNlcpVdhLobIkiyDAAAeHB3DQIAAAAAaVc1pQdU1MB4dAAEdXNlcnQABHRlc3R4';
/** Written by protoc. */
const PROTOBUF_MESSAGE =
  'CP///////////wEQ////////////ARgDIgRab8OrKgIIBzIEAQKsAjkAAAAAAADgP0IC/wBNCQAAAFICaGk=';

function createPhpCart(updatedAtSeconds: number): string {
  return [
    'O:15:"App\\Models\\Cart":5:{s:11:"customer_id";i:48213;',
    's:5:"email";s:15:"ada@example.com";s:5:"items";a:1:{i:0;a:3:{',
    's:3:"sku";s:3:"A-1";s:3:"qty";i:-3;s:5:"price";d:19.9;}}',
    `s:8:"currency";s:3:"EUR";s:10:"updated_at";i:${updatedAtSeconds};}`,
  ].join('');
}

/** Values as applications in other languages store them. */
export function createEncodedValues(): Command[] {
  const cart = createPhpCart(Math.floor(Date.now() / 1000) - 240);
  return [
    ['SET', 'legacy:cart:48213', fromUint8Array(gzipSync(cart)), 'EX', DAY],
    [
      'SET',
      'legacy:session:9f2c',
      'user_id|i:48213;email|s:15:"ada@example.com";',
    ],
    ['SET', 'legacy:spring:session', atob(SPRING_SESSION)],
    ['SET', 'legacy:quote:7', atob(PROTOBUF_MESSAGE)],
    ['PFADD', 'legacy:visitors', 'ada', 'mateo', 'ingrid', 'yuki'],
  ];
}
