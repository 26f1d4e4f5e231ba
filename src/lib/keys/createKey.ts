import type { ByteString } from '../bytes/byteString';
import {
  getKeyType,
  type InitialElement,
  type KnownKeyType,
} from '../values/keyTypes';
import type { CheckAndSet } from './checkAndSet';
import { MISSING_TYPE } from './keyType';
import { createTtlCommand, type TtlSeconds } from './ttl';

export interface NewKey {
  key: ByteString;
  type: KnownKeyType;
  /** At least one. */
  elements: InitialElement[];
  ttlSeconds: TtlSeconds;
}

/** Writes the value and its TTL in one transaction. Fails with `connection.keyExists`. */
export function planKeyCreation({
  key,
  type,
  elements,
  ttlSeconds,
}: NewKey): CheckAndSet {
  const { createCommand, inputs } = getKeyType(type);
  const args = elements.flatMap((element) =>
    inputs.map((name) => element[name]),
  );
  const ttlWrites =
    ttlSeconds === null ? [] : [createTtlCommand(key, ttlSeconds)];
  return {
    key,
    expectedType: MISSING_TYPE,
    reads: [],
    planWrites: () => [[...createCommand(key), ...args], ...ttlWrites],
  };
}
