import * as v from 'valibot';
import type { Connection, ConnectionColor } from '../connection/Connection';
import { createId } from '../createId';
import { AppError, type ErrorCode, type ErrorParams } from '../errors';
import { applyFormValues } from './applyFormValues';
import { createColorAllocator } from './connectionAvatar';
import {
  type ConnectionFormValues,
  createBlankConnection,
  toFormValues,
} from './connectionForm';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_VERSION,
  type ExportEntry,
  exportEntrySchema,
  TYPOGRAPHIC_QUOTES,
  TYPOGRAPHIC_SPACES,
} from './exportFormat';
import { validateSettings } from './validateConnectionForm';

export const MAX_IMPORT_LENGTH = 2_000_000;
export const MAX_IMPORT_CONNECTION_COUNT = 1000;
const MAX_FIELD_PATH_LENGTH = 60;

/** Skips braces in the text that precedes the export. */
const DOCUMENT_START = /\{\s*\S(format|version|connections)\S\s*:/;

const documentSchema = v.object({
  format: v.literal(EXPORT_FORMAT_NAME),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  connections: v.optional(v.unknown()),
});

function createImportError(code: ErrorCode, params?: ErrorParams): AppError {
  return new AppError(code, `Import refused: ${code}`, { params });
}

function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the index after the brace that closes the object at `start`, or the end of `text`. */
function findObjectEnd(text: string, start: number): number {
  let depth = 0;
  let isInString = false;
  for (let index = start; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '{') depth++;
    else if (character === '}' && --depth === 0) return index + 1;
  }
  return text.length;
}

/** Reads the export's object, whatever precedes or follows it. Returns undefined if it is not JSON. */
function parseFirstObject(text: string): unknown {
  const start = text.search(DOCUMENT_START);
  if (start === -1) return undefined;
  const end = findObjectEnd(text, start);
  if (DOCUMENT_START.test(text.slice(end))) {
    throw createImportError('connections.importSeveral');
  }
  return tryParseJson(text.slice(start, end));
}

function parseDocument(text: string) {
  const document =
    parseFirstObject(text) ??
    parseFirstObject(
      text.replace(TYPOGRAPHIC_QUOTES, '"').replace(TYPOGRAPHIC_SPACES, ' '),
    );
  if (v.is(documentSchema, document)) return document;
  throw createImportError(
    text.includes(EXPORT_FORMAT_NAME)
      ? 'connections.importDamaged'
      : 'connections.notExport',
  );
}

function parseEntries(text: string): unknown[] {
  const { version, connections } = parseDocument(text);
  if (version > EXPORT_VERSION) {
    throw createImportError('connections.importVersion', { version });
  }
  if (!Array.isArray(connections) || connections.length === 0) {
    throw createImportError('connections.importEmpty');
  }
  if (connections.length > MAX_IMPORT_CONNECTION_COUNT) {
    throw createImportError('connections.importTooMany', {
      limit: MAX_IMPORT_CONNECTION_COUNT,
    });
  }
  return connections;
}

function getEntryValues({ tls, ssh, sentinel, ...entry }: ExportEntry) {
  return {
    name: entry.name,
    group: entry.group,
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
  } satisfies Partial<ConnectionFormValues>;
}

/** Turns a form field such as `sshPort` into its path in the export, `ssh.port`. */
function getFieldPath(fieldName: string): string {
  return fieldName.replace(
    /^(tls|ssh|sentinel)(.)/,
    (_match, section: string, initial: string) =>
      `${section}.${initial.toLowerCase()}`,
  );
}

function parseEntry(
  input: unknown,
  index: number,
  allocateColor: (name: string) => ConnectionColor,
): Connection {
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
  const blank = { connection: createBlankConnection(), secrets: {} };
  const values = { ...toFormValues(blank), ...getEntryValues(entry) };
  const [invalidField] = Object.keys(validateSettings(values));
  if (invalidField) {
    throw createFieldError(
      'connections.importInvalidField',
      getFieldPath(invalidField),
    );
  }

  const { connection } = applyFormValues(blank, values);
  return {
    ...connection,
    color: entry.color ?? allocateColor(connection.name),
    separators: entry.separators,
    // A new ref has no value, so the first connect asks for the secret.
    secretRef: entry.hasPassword ? createId() : undefined,
    tlsClientKeyRef: entry.tls?.clientCertificate ? createId() : undefined,
    sshSecretRef: entry.ssh ? createId() : undefined,
    sentinelSecretRef: entry.sentinel?.hasPassword ? createId() : undefined,
  };
}

/** Returns the connections in an export, with new ids. Throws an AppError that names the cause. */
export function parseImport(
  text: string,
  saved: readonly Connection[] = [],
): Connection[] {
  if (text.length > MAX_IMPORT_LENGTH) {
    throw createImportError('connections.importTooLarge', {
      limit: MAX_IMPORT_LENGTH,
    });
  }
  // One creation time keeps the order of the export in lists.
  const createdAt = Date.now();
  const allocateColor = createColorAllocator(saved);
  return parseEntries(text).map((entry, index) => ({
    ...parseEntry(entry, index, allocateColor),
    createdAt,
  }));
}
