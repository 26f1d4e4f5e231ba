import * as v from 'valibot';
import { CONNECTION_DEFAULTS } from '../connection/Connection';

export const EXPORT_FORMAT_NAME = 'keyloupe-connections';
export const EXPORT_VERSION = 1;

/** Double quotes that editors and chat apps substitute for `"`. */
export const TYPOGRAPHIC_QUOTES = /[“”„‟«»]/g;
/** Spaces that JSON does not allow between tokens. */
export const TYPOGRAPHIC_SPACES = /[\u00a0\u2000-\u200b\u202f\u3000\ufeff]/g;

/** Certificates are stored outside the secure store, so they must not carry a key. */
const certificateSchema = v.pipe(
  v.string(),
  v.includes('BEGIN CERTIFICATE'),
  v.excludes('PRIVATE KEY'),
);

/**
 * Checks types only; the editor's rules check the values. Objects are strict, so
 * that a misspelled `tls` is refused instead of giving an unencrypted connection.
 */
export const exportEntrySchema = v.strictObject({
  name: v.optional(v.string(), ''),
  group: v.optional(v.string(), ''),
  host: v.optional(v.string(), ''),
  port: v.optional(v.number(), CONNECTION_DEFAULTS.port),
  username: v.optional(v.string()),
  hasPassword: v.optional(v.boolean(), false),
  dbIndex: v.optional(v.number(), 0),
  isReadOnly: v.optional(v.boolean(), false),
  tls: v.optional(
    v.strictObject({
      verify: v.optional(v.boolean(), true),
      serverName: v.optional(v.string()),
      ca: v.optional(certificateSchema),
      clientCertificate: v.optional(certificateSchema),
    }),
  ),
  ssh: v.optional(
    v.strictObject({
      host: v.string(),
      port: v.optional(v.number(), CONNECTION_DEFAULTS.sshPort),
      user: v.string(),
      auth: v.picklist(['password', 'key']),
    }),
  ),
  sentinel: v.optional(
    v.strictObject({
      addresses: v.array(v.string()),
      primaryName: v.string(),
      username: v.optional(v.string()),
      hasPassword: v.optional(v.boolean(), false),
    }),
  ),
});

export type ExportEntry = v.InferOutput<typeof exportEntrySchema>;
