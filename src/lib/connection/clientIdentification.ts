import { version } from '../../../package.json';
import { createId } from '../createId';
import type { Command } from '../resp/encodeCommands';

export const LIBRARY_NAME = 'keyloupe';
const TAG_LENGTH = 6;

/** Ends a socket's name in CLIENT LIST. */
export type ClientPurpose =
  'main' | 'job' | 'cli' | 'pubsub' | 'record' | 'sentinel';

/** Returns a prefix that tells one session's sockets from those of another device. */
export function createClientNamePrefix(): string {
  return `${LIBRARY_NAME}-${createId().slice(-TAG_LENGTH)}-`;
}

/** A server may refuse any of these. */
export function listIdentificationCommands(
  namePrefix: string,
  purpose: ClientPurpose,
): Command[] {
  const setName = ['CLIENT', 'SETNAME', namePrefix + purpose];
  if (purpose === 'sentinel') return [setName];
  return [
    ['CLIENT', 'ID'],
    setName,
    ['CLIENT', 'SETINFO', 'LIB-NAME', LIBRARY_NAME],
    ['CLIENT', 'SETINFO', 'LIB-VER', version],
    // Looking at a key must not change what is evicted. A typed command acts as in any other client.
    ...(purpose === 'cli' ? [] : [['CLIENT', 'NO-TOUCH', 'ON']]),
  ];
}
