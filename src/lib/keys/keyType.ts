import { expectBytes, type RespReply } from '../resp/reply';

/** What TYPE returns for a document of the JSON module. */
export const JSON_TYPE = 'ReJSON-RL';

/** What TYPE returns for a key that does not exist. */
export const MISSING_TYPE = 'none';

/** True if the value is one run of bytes, and not a collection. */
export function isDocumentType(
  type: string,
): type is 'string' | typeof JSON_TYPE {
  return type === 'string' || type === JSON_TYPE;
}

/** Reads a TYPE reply. Some servers spell the JSON type in lowercase. */
export function parseKeyType(reply: RespReply | undefined): string {
  const type = expectBytes(reply);
  return type.toLowerCase() === JSON_TYPE.toLowerCase() ? JSON_TYPE : type;
}
