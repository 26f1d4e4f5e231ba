import { asBytes, decodeUtf8 } from '../../bytes/byteString';
import type { Connection } from '../../connection/Connection';
import type { CredentialParser } from '../../connection/Connector';
import { createColorAllocator } from '../connectionAvatar';
import {
  createImportedConnection,
  type ImportedConnection,
} from './createImportedConnection';
import {
  checkImportLength,
  createImportError,
  type RejectedEntry,
  type SourceEntry,
} from './ImportSource';
import { parseJsonDocument } from './parseJsonDocument';
import { readAnotherRdmExport } from './readAnotherRdmExport';
import { readKeyloupeExport } from './readKeyloupeExport';
import { readRedisInsightExport } from './readRedisInsightExport';
import { readTinyRdmExport } from './readTinyRdmExport';
import { readUrlList } from './readUrlList';

/** Starts with the base64 of `[{` or `{"`. */
const BASE64_JSON = /^\s*(W3|ey)[\sA-Za-z\d+/=]+$/;

const BOM_OR_CODE_FENCE = /^\ufeff|^```\w*$/gm;

export interface ImportResult {
  connections: ImportedConnection[];
  rejected: RejectedEntry[];
}

function decodeBase64(text: string): string {
  try {
    return decodeUtf8(asBytes(atob(text.replace(/\s/g, ''))));
  } catch {
    throw createImportError('connections.importBase64');
  }
}

function readJsonEntries(text: string): SourceEntry[] | undefined {
  const document = parseJsonDocument(
    BASE64_JSON.test(text) ? decodeBase64(text) : text,
  );
  if (document === undefined) return undefined;
  const entries =
    readKeyloupeExport(document) ??
    readRedisInsightExport(document) ??
    readAnotherRdmExport(document);
  if (!entries) throw createImportError('connections.notExport');
  return entries;
}

function readEntries(text: string): (SourceEntry | RejectedEntry)[] {
  if (text.trim() === '') throw createImportError('connections.importEmpty');
  const entries =
    readTinyRdmExport(text) ?? readJsonEntries(text) ?? readUrlList(text);
  if (!entries) throw createImportError('connections.notExport');
  return entries;
}

function listColoredEntries(entries: (SourceEntry | RejectedEntry)[]) {
  return entries.flatMap((entry) => {
    const { name = '', color } = 'values' in entry ? entry.values : {};
    return color ? { name, color } : [];
  });
}

/**
 * Returns the connections in an export of any supported format, with new ids and
 * with colors that `saved` uses least. Rejects with an AppError that names the cause.
 */
export async function parseImport(
  text: string,
  saved: readonly Connection[],
  credentialParser: CredentialParser,
): Promise<ImportResult> {
  checkImportLength(text.length);
  const entries = readEntries(text.replace(BOM_OR_CODE_FENCE, ''));
  const context = {
    credentialParser,
    allocateColor: createColorAllocator([
      ...saved,
      ...listColoredEntries(entries),
    ]),
    // One creation time keeps the order of the export in lists.
    createdAt: Date.now(),
  };
  const result: ImportResult = { connections: [], rejected: [] };
  for (const entry of entries) {
    const item =
      'error' in entry ? entry : await createImportedConnection(entry, context);
    if ('error' in item) result.rejected.push(item);
    else result.connections.push(item);
  }
  return result;
}
