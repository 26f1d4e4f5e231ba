import * as v from 'valibot';
import type { SecretRefField } from '../../connection/Connection';
import type { ErrorCode } from '../../errors';
import { createBlankValues } from '../connectionForm';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_VERSION,
  type ExportEntry,
  exportEntrySchema,
  exportNumberSchema,
} from '../exportFormat';
import { formatSeparators } from '../separators';
import { validateSettings } from '../validateConnectionForm';
import {
  checkEntryCount,
  createImportError,
  type SourceEntry,
} from './ImportSource';

const MAX_FIELD_PATH_LENGTH = 60;

const formatSchema = v.object({ format: v.literal(EXPORT_FORMAT_NAME) });
const documentSchema = v.object({
  version: v.pipe(exportNumberSchema, v.integer(), v.minValue(1)),
  connections: v.fallback(v.array(v.unknown()), []),
});

function getEntryValues({
  tls,
  ssh,
  sentinel,
  ...entry
}: ExportEntry): SourceEntry['values'] {
  return {
    name: entry.name,
    group: entry.group,
    ...(entry.color && { color: entry.color }),
    separators: formatSeparators(entry.separators),
    host: entry.host,
    port: String(entry.port),
    username: entry.username ?? '',
    dbIndex: String(entry.dbIndex),
    isReadOnly: entry.isReadOnly,
    ...(tls && {
      tls: true,
      tlsVerify: tls.verify,
      tlsServerName: tls.serverName ?? '',
      tlsCa: tls.ca ?? '',
      tlsClientCertificate: tls.clientCertificate ?? '',
    }),
    ...(ssh && {
      sshEnabled: true,
      sshHost: ssh.host,
      sshPort: String(ssh.port),
      sshUser: ssh.user,
      sshAuth: ssh.auth,
    }),
    ...(sentinel && {
      sentinelEnabled: true,
      sentinelAddresses: sentinel.addresses.join('\n'),
      sentinelPrimaryName: sentinel.primaryName,
      sentinelUsername: sentinel.username ?? '',
    }),
  };
}

/** Turns a form field such as `sshPort` into its path in the export, `ssh.port`. */
function getFieldPath(fieldName: string): string {
  return fieldName.replace(
    /^(tls|ssh|sentinel)(.)/,
    (_match, section: string, initial: string) =>
      `${section}.${initial.toLowerCase()}`,
  );
}

function readEntry(input: unknown, index: number): SourceEntry {
  const createFieldError = (code: ErrorCode, field: string) =>
    createImportError(code, {
      number: index + 1,
      field: field.slice(0, MAX_FIELD_PATH_LENGTH),
    });

  const result = v.safeParse(exportEntrySchema, input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw createFieldError(
      issue.expected === 'never'
        ? 'connections.importUnknownField'
        : 'connections.importInvalidField',
      v.getDotPath(issue) ?? 'host',
    );
  }

  const entry = result.output;
  const values = getEntryValues(entry);
  const [invalidField] = Object.keys(
    validateSettings({ ...createBlankValues(), ...values }),
  );
  if (invalidField) {
    throw createFieldError(
      'connections.importInvalidField',
      getFieldPath(invalidField),
    );
  }

  const omittedSecrets: SecretRefField[] = [];
  if (entry.hasPassword) omittedSecrets.push('secretRef');
  if (entry.sentinel?.hasPassword) omittedSecrets.push('sentinelSecretRef');
  return { values, omittedSecrets };
}

/** Returns undefined for another format. An invalid entry refuses the whole export, since only an edit causes one. */
export function readKeyloupeExport(
  document: unknown,
): SourceEntry[] | undefined {
  if (!v.is(formatSchema, document)) return undefined;
  const result = v.safeParse(documentSchema, document);
  if (!result.success) throw createImportError('connections.importNoVersion');
  const { version, connections } = result.output;
  if (version > EXPORT_VERSION) {
    throw createImportError('connections.importVersion', { version });
  }
  checkEntryCount(connections.length);
  return connections.map(readEntry);
}
