import { AppError } from '../errors';
import { type Connection, isProductionGroup } from './Connection';

export type WriteDecision =
  | { kind: 'allow' }
  | { kind: 'confirm' }
  | { kind: 'refuse'; reason: 'readOnly' | 'offline' | 'notConnected' };

export interface WriteContext {
  connection: Pick<Connection, 'group' | 'isReadOnly'>;
  readOnlyConfirm: boolean;
  isOnline: boolean;
  isConnected: boolean;
}

/** Decides every write, whichever screen starts it. */
export function evaluateWritePolicy({
  connection,
  readOnlyConfirm,
  isOnline,
  isConnected,
}: WriteContext): WriteDecision {
  if (connection.isReadOnly) return { kind: 'refuse', reason: 'readOnly' };
  if (!isOnline && !isConnected) return { kind: 'refuse', reason: 'offline' };
  if (!isConnected) return { kind: 'refuse', reason: 'notConnected' };
  return readOnlyConfirm && isProductionGroup(connection.group)
    ? { kind: 'confirm' }
    : { kind: 'allow' };
}

/** Throws the reason if the policy refuses a write to `target` now. */
export function checkWritePolicy(target: {
  writeContext: WriteContext;
}): 'allow' | 'confirm' {
  const decision = evaluateWritePolicy(target.writeContext);
  if (decision.kind !== 'refuse') return decision.kind;
  throw new AppError(
    `connection.${decision.reason}`,
    `The write policy refused the write: ${decision.reason}`,
  );
}
