/** What TYPE returns for a document of the JSON module. */
export const JSON_TYPE = 'ReJSON-RL';

/** What TYPE returns for a key that does not exist. */
export const MISSING_TYPE = 'none';
