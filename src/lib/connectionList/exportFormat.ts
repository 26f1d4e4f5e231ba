import * as v from 'valibot';
import {
  CONNECTION_DEFAULTS,
  connectionSchema,
} from '../connection/Connection';

export const EXPORT_FORMAT_NAME = 'keyloupe-connections';
/** Version 2 added the optional `color` and `separators`, so one schema reads both versions. */
export const EXPORT_VERSION = 2;

/** Double quotes that editors and chat apps substitute for `"`. */
export const TYPOGRAPHIC_QUOTES = /[“”„‟«»]/g;
/** Spaces that JSON does not allow between tokens. */
export const TYPOGRAPHIC_SPACES = /[\u00a0\u2000-\u200b\u202f\u3000\ufeff]/g;

/** Also accepts a number that is written as text. */
export const exportNumberSchema = v.union([
  v.number(),
  v.pipe(v.string(), v.trim(), v.digits(), v.transform(Number)),
]);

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
  name: v.nullish(v.string(), ''),
  group: v.nullish(v.string(), ''),
  color: v.nullish(connectionSchema.entries.color),
  separators: v.nullish(
    connectionSchema.entries.separators,
    CONNECTION_DEFAULTS.separators,
  ),
  host: v.nullish(v.string(), ''),
  port: v.nullish(exportNumberSchema, CONNECTION_DEFAULTS.port),
  username: v.nullish(v.string()),
  hasPassword: v.nullish(v.boolean(), false),
  dbIndex: v.nullish(exportNumberSchema, 0),
  isReadOnly: v.nullish(v.boolean(), false),
  tls: v.nullish(
    v.strictObject({
      verify: v.nullish(v.boolean(), true),
      serverName: v.nullish(v.string()),
      ca: v.nullish(certificateSchema),
      clientCertificate: v.nullish(certificateSchema),
    }),
  ),
  ssh: v.nullish(
    v.strictObject({
      host: v.string(),
      port: v.nullish(exportNumberSchema, CONNECTION_DEFAULTS.sshPort),
      user: v.string(),
      auth: v.picklist(['password', 'key']),
    }),
  ),
  sentinel: v.nullish(
    v.strictObject({
      addresses: v.array(v.string()),
      primaryName: v.string(),
      username: v.nullish(v.string()),
      hasPassword: v.nullish(v.boolean(), false),
    }),
  ),
});

export type ExportEntry = v.InferOutput<typeof exportEntrySchema>;
