import { asBytes } from '../../src/lib/bytes/byteString';
import type { Session } from '../../src/lib/connection/Session';
import { toErrorInfo } from '../../src/lib/errors';
import { runCheckAndSet } from '../../src/lib/keys/checkAndSet';
import { applyWrite } from '../support/applyWrite';

export const COUNTER_KEY = asBytes('counter');

/**
 * Adds 11 in two writes of one check-and-set, so the value shows a partial or
 * repeated transaction. Resolves to `saved` or the error code.
 */
export function incrementCounter(session: Session): Promise<string> {
  return applyWrite(session, runCheckAndSet, {
    key: COUNTER_KEY,
    expectedType: 'string',
    reads: [['GET', COUNTER_KEY]],
    planWrites: () => [
      ['INCRBY', COUNTER_KEY, 1],
      ['INCRBY', COUNTER_KEY, 10],
    ],
  }).then(
    () => 'saved',
    (error) => toErrorInfo(error).code,
  );
}

/** Reads through the socket that the check-and-set used. */
export async function readCounter(session: Session) {
  const [reply] = await session.main
    .forKey(COUNTER_KEY)
    .runBatch([['GET', COUNTER_KEY]]);
  return reply;
}
