/** The types that the app can show and edit, by the name that TYPE returns. */
export const KEY_TYPES = [
  'string',
  'hash',
  'list',
  'set',
  'zset',
  'ReJSON-RL',
  'stream',
] as const;

export type KnownKeyType = (typeof KEY_TYPES)[number];

export const JSON_TYPE = 'ReJSON-RL' satisfies KnownKeyType;

/** What TYPE returns for a key that does not exist. */
export const MISSING_TYPE = 'none';

export function isKnownKeyType(type: string): type is KnownKeyType {
  return KEY_TYPES.some((knownType) => knownType === type);
}
