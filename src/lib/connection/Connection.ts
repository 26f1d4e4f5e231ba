import * as v from 'valibot';

const DEFAULT_PORT = 6379;
const DEFAULT_SSH_PORT = 22;
export const DEFAULT_SENTINEL_PORT = 26379;
export const MAX_PORT = 65535;
export const MAX_DB_INDEX = 15;

export const portSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(MAX_PORT),
);
export const dbIndexSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_DB_INDEX),
);

/** The fields of a Connection that hold a reference into the secure store. */
export const SECRET_REF_FIELDS = [
  'secretRef',
  'tlsClientKeyRef',
  'sshSecretRef',
  'sentinelSecretRef',
] as const;

export type SecretRefField = (typeof SECRET_REF_FIELDS)[number];

/** In the order in which new connections receive them. */
export const CONNECTION_COLORS = [
  'violet',
  'blue',
  'green',
  'pink',
  'orange',
  'teal',
  'yellow',
  'red',
  'lime',
  'gray',
] as const;

export type ConnectionColor = (typeof CONNECTION_COLORS)[number];

const missingFilesSchema = v.object({
  tlsCa: v.optional(v.string()),
  tlsClientCertificate: v.optional(v.string()),
  tlsClientKey: v.optional(v.string()),
  sshPrivateKey: v.optional(v.string()),
});

/** The paths on another device of certificates and keys that the user has yet to supply. */
export type MissingFiles = v.InferOutput<typeof missingFilesSchema>;

/** A saved connection. It holds references to secrets, never a secret. */
export const connectionSchema = v.object({
  id: v.string(),
  name: v.string(),
  group: v.string(),
  color: v.picklist(CONNECTION_COLORS),
  /** The texts that divide a key name into levels, in any order. The longest match applies. */
  separators: v.array(v.pipe(v.string(), v.nonEmpty())),
  host: v.string(),
  port: portSchema,
  username: v.optional(v.string()),
  /** The server password. */
  secretRef: v.optional(v.string()),
  dbIndex: dbIndexSchema,
  isReadOnly: v.boolean(),

  tls: v.boolean(),
  tlsVerify: v.boolean(),
  tlsServerName: v.optional(v.string()),
  tlsCa: v.optional(v.string()),
  tlsClientCertificate: v.optional(v.string()),
  tlsClientKeyRef: v.optional(v.string()),

  sshEnabled: v.boolean(),
  sshHost: v.optional(v.string()),
  sshPort: portSchema,
  sshUser: v.optional(v.string()),
  sshAuth: v.picklist(['password', 'key']),
  /** The SSH password or the decrypted private key, as `sshAuth` says. */
  sshSecretRef: v.optional(v.string()),
  sshHostKeyFingerprint: v.optional(v.string()),

  /** If true, `host` and `port` are unused and the sentinels name the primary. */
  sentinelEnabled: v.boolean(),
  sentinelAddresses: v.array(v.object({ host: v.string(), port: portSchema })),
  sentinelPrimaryName: v.optional(v.string()),
  sentinelUsername: v.optional(v.string()),
  sentinelSecretRef: v.optional(v.string()),

  missingFiles: v.optional(missingFilesSchema),

  /** Milliseconds since the epoch. */
  createdAt: v.number(),
  lastUsedAt: v.optional(v.number()),
});

export type Connection = v.InferOutput<typeof connectionSchema>;

export const CONNECTION_DEFAULTS = {
  group: '',
  color: CONNECTION_COLORS[0],
  separators: [':', '::'],
  port: DEFAULT_PORT,
  dbIndex: 0,
  isReadOnly: false,
  tls: false,
  tlsVerify: true,
  sshEnabled: false,
  sshPort: DEFAULT_SSH_PORT,
  sshAuth: 'password',
  sentinelEnabled: false,
  sentinelAddresses: [],
} satisfies Partial<Connection>;

/** Groups and names compare without regard to case or surrounding spaces. */
export function normalizeLabel(label: string): string {
  return label.trim().toLowerCase();
}

/** True if the first word of `group` is `prod` or `production`. */
export function isProductionGroup(group: string): boolean {
  return /^\P{L}*prod(uction)?(?!\p{L})/u.test(normalizeLabel(group));
}
