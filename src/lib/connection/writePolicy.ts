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
  if (!isOnline) return { kind: 'refuse', reason: 'offline' };
  if (!isConnected) return { kind: 'refuse', reason: 'notConnected' };
  return readOnlyConfirm && isProductionGroup(connection.group)
    ? { kind: 'confirm' }
    : { kind: 'allow' };
}
