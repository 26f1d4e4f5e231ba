import * as v from 'valibot';
import type { SecretRefField } from '../../connection/Connection';
import {
  flagSchema,
  getServerValues,
  getSshValues,
  parseDesktopEntry,
  serverEntries,
  textSchema,
} from './desktopFields';
import { checkEntryCount, type SourceEntry } from './ImportSource';

/** Null if the server has no password, and absent if the export omits secrets. */
const passwordSchema = v.nullish(v.string());

const entrySchema = v.object({
  ...serverEntries,
  password: passwordSchema,
  name: textSchema,
  db: textSchema,
  environment: textSchema,
  tls: flagSchema,
  verifyServerCert: flagSchema,
  tlsServername: textSchema,
  caCert: v.nullish(v.object({ certificate: textSchema })),
  clientCert: v.nullish(v.object({ certificate: textSchema, key: textSchema })),
  ssh: flagSchema,
  sshOptions: v.nullish(
    v.object({
      ...serverEntries,
      privateKey: textSchema,
      passphrase: textSchema,
    }),
    {},
  ),
  sentinelMaster: v.nullish(
    v.object({
      name: textSchema,
      username: textSchema,
      password: passwordSchema,
    }),
  ),
});

type Entry = v.InferOutput<typeof entrySchema>;

function listOmittedSecrets({ password, sentinelMaster }: Entry) {
  const fields: SecretRefField[] = [];
  if (password === undefined) {
    fields.push(sentinelMaster ? 'sentinelSecretRef' : 'secretRef');
  }
  if (sentinelMaster && sentinelMaster.password === undefined) {
    fields.push('secretRef');
  }
  return fields;
}

function readEntry(input: unknown, index: number): SourceEntry {
  const entry = parseDesktopEntry(entrySchema, input, index);
  const { host, port, username, sentinelMaster, sshOptions } = entry;
  const server = { host, port, username, password: entry.password ?? '' };
  const primary = sentinelMaster
    ? { ...sentinelMaster, password: sentinelMaster.password ?? '' }
    : undefined;
  return {
    values: {
      name: entry.name,
      group: entry.environment === 'unspecified' ? '' : entry.environment,
      dbIndex: entry.db || '0',
      ...getServerValues(server, primary),
      tls: entry.tls,
      tlsServerName: entry.tlsServername,
      tlsCa: entry.caCert?.certificate ?? '',
      tlsClientCertificate: entry.clientCert?.certificate ?? '',
      tlsClientKey: entry.clientCert?.key ?? '',
      ...(entry.ssh && {
        ...getSshValues(
          sshOptions,
          !!sshOptions.privateKey || !sshOptions.password,
        ),
        sshPrivateKey: sshOptions.privateKey,
        sshPassphrase: sshOptions.passphrase,
      }),
    },
    omittedSecrets: listOmittedSecrets(entry),
    wasUnverified: entry.tls && !entry.verifyServerCert,
  };
}

const markerSchema = v.object({ connectionType: v.unknown() });

/** Reads Redis Insight's JSON array. Returns undefined for another format. */
export function readRedisInsightExport(
  document: unknown,
): SourceEntry[] | undefined {
  if (!Array.isArray(document) || !v.is(markerSchema, document[0])) {
    return undefined;
  }
  checkEntryCount(document.length);
  return document.map(readEntry);
}
