import { parseAddress } from '../address';
import { createPasteError } from './Option';
import { readCliCommand } from './readCliCommand';
import { readDotNetString } from './readDotNetString';
import { readEnvironment } from './readEnvironment';
import { readUrl } from './readUrl';
import { type PastedConnection, resolveOptions } from './resolveOptions';

export const MAX_PASTED_LENGTH = 8192;

/**
 * Parses a valkey-cli command, environment variables, a .NET connection string,
 * a URL or `host:port`. Throws an AppError that names the cause.
 */
export function parseConnectionText(text: string): PastedConnection {
  if (text.length > MAX_PASTED_LENGTH) {
    throw createPasteError('connections.notUrl');
  }
  const address = parseAddress(text);
  if (address?.port !== undefined) return address;
  const options =
    readCliCommand(text) ??
    readEnvironment(text) ??
    readDotNetString(text) ??
    readUrl(text);
  if (!options) throw createPasteError('connections.notUrl');
  return resolveOptions(options);
}
