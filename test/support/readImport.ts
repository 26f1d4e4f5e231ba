import { readFileSync } from 'node:fs';
import path from 'node:path';
import { nodeCredentialParser } from '../../dev/transport/nodeCredentialParser';
import { asBytes } from '../../src/lib/bytes/byteString';
import type { Connection } from '../../src/lib/connection/Connection';
import { parseImport } from '../../src/lib/connectionList/import/parseImport';

export function readImport(text: string, saved: Connection[] = []) {
  return parseImport(text, saved, nodeCredentialParser);
}

/** Returns the imported connections without their secrets. */
export async function readConnections(text: string, saved?: Connection[]) {
  const { connections } = await readImport(text, saved);
  return connections.map(({ connection }) => connection);
}

export function readSampleExport(fileName: string) {
  const directory = '../../dev/sample-data/connection-exports';
  return asBytes(
    readFileSync(path.join(__dirname, directory, fileName), 'latin1'),
  );
}
