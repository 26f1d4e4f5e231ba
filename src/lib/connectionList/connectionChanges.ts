import type { Connection } from '../connection/Connection';
import type { ConnectionSecrets } from '../connection/connectionSecrets';
import { getSshAddress } from './connectionForm';

type ConnectionField = keyof Connection;

/** The fields that the connect sequence does not read. */
const LOCAL_FIELDS: readonly ConnectionField[] = [
  'name',
  'group',
  'color',
  'separators',
  'isReadOnly',
  'lastUsedAt',
];

function listChangedFields(
  before: Connection,
  after: Connection,
): ConnectionField[] {
  const fields = Object.keys({ ...before, ...after }) as ConnectionField[];
  return fields.filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
}

/** Whether a session of `saved` has to be reopened for the edit to take effect. */
export function requiresReconnect(
  saved: Connection,
  edited: Connection,
  secretChanges: ConnectionSecrets,
): boolean {
  return (
    Object.keys(secretChanges).length > 0 ||
    listChangedFields(saved, edited).some(
      (field) => !LOCAL_FIELDS.includes(field),
    )
  );
}

/** Returns `saved` with the changes from `original` to `edited`, so that changes made meanwhile stay. */
export function mergeChanges(
  saved: Connection,
  original: Connection,
  edited: Connection,
): Connection {
  const changes = listChangedFields(original, edited).map(
    (field) => [field, edited[field]] as const,
  );
  const merged = { ...saved, ...Object.fromEntries(changes) };
  const getAddress = ({ sshHost = '', sshPort }: Connection) =>
    getSshAddress(sshHost, sshPort);
  // A key that was trusted meanwhile belongs to the previous SSH server.
  return getAddress(merged) === getAddress(saved)
    ? merged
    : { ...merged, sshHostKeyFingerprint: edited.sshHostKeyFingerprint };
}
