import { countKeys } from '../../../src/lib/bulk/countKeys';
import type { KeyAction } from '../../../src/lib/bulk/runKeyJob';
import { asBytes } from '../../../src/lib/bytes/byteString';
import type { Session } from '../../../src/lib/connection/Session';
import { parsePattern } from '../../../src/lib/scan/pattern';

export const DELETE: KeyAction = { kind: 'delete' };

export function createTtlAction(
  ttlSeconds: number | null,
  isOnlyWithoutTtl = false,
): KeyAction {
  return { kind: 'ttl', ttlSeconds, isOnlyWithoutTtl };
}

export function listNames(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) =>
    asBytes(`${prefix}${index}`),
  );
}

export async function countPattern(
  session: Session,
  patternText: string,
  keyLimit?: number,
) {
  const pattern = parsePattern(patternText);
  const count = await countKeys(session.jobs, { pattern, keyLimit });
  if (count === undefined) throw new Error('The count was cancelled');
  return count;
}
