import * as v from 'valibot';
import {
  flagSchema,
  getColorValues,
  getSeparatorValues,
  getServerValues,
  getSshValues,
  parseDesktopEntry,
  serverEntries,
  textSchema,
} from './desktopFields';
import { checkEntryCount, type SourceEntry } from './ImportSource';

const entrySchema = v.object({
  name: textSchema,
  host: textSchema,
  port: textSchema,
  username: textSchema,
  auth: textSchema,
  groupId: textSchema,
  color: textSchema,
  separator: v.nullish(v.string(), ':'),
  connectionReadOnly: flagSchema,
  sslOptions: v.nullish(
    v.object({
      ca: textSchema,
      cert: textSchema,
      key: textSchema,
      servername: textSchema,
    }),
  ),
  sshOptions: v.nullish(
    v.object({
      ...serverEntries,
      privatekey: textSchema,
      authType: textSchema,
    }),
  ),
  sentinelOptions: v.nullish(
    v.object({ masterName: textSchema, nodePassword: textSchema }),
  ),
});

const documentSchema = v.object({
  // `auth` tells this format from others with a list of hosts.
  connections: v.pipe(
    v.array(v.unknown()),
    v.someItem((item) => v.is(v.object({ auth: v.unknown() }), item)),
  ),
  groups: v.nullish(
    v.array(v.object({ id: textSchema, name: textSchema })),
    [],
  ),
});

function readEntry(
  entry: v.InferOutput<typeof entrySchema>,
  group = '',
): SourceEntry {
  const { sslOptions: tls, sshOptions: ssh, sentinelOptions: sentinel } = entry;
  const { host, port, username, auth: password } = entry;
  const usesSshKey = ssh?.authType
    ? ssh.authType !== 'password'
    : !!ssh?.privatekey;
  const serverValues = sentinel
    ? getServerValues(
        { host, port, username: '', password },
        {
          name: sentinel.masterName,
          username,
          password: sentinel.nodePassword,
        },
      )
    : getServerValues({ host, port, username, password });
  return {
    values: {
      name: entry.name,
      group,
      isReadOnly: entry.connectionReadOnly,
      ...getColorValues(entry.color),
      ...getSeparatorValues(entry.separator),
      ...serverValues,
      ...(tls && { tls: true, tlsServerName: tls.servername }),
      ...(ssh && getSshValues(ssh, usesSshKey)),
      missingFiles: {
        tlsCa: tls?.ca,
        tlsClientCertificate: tls?.cert,
        tlsClientKey: tls?.key,
        sshPrivateKey: ssh?.privatekey,
      },
    },
    wasUnverified: tls?.ca === '',
  };
}

/** Reads the decoded JSON of Another Redis Desktop Manager, which older releases wrote as a bare array. Returns undefined for another format. */
export function readAnotherRdmExport(
  document: unknown,
): SourceEntry[] | undefined {
  const result = v.safeParse(
    documentSchema,
    Array.isArray(document) ? { connections: document } : document,
  );
  if (!result.success) return undefined;
  const { connections, groups } = result.output;
  checkEntryCount(connections.length);
  const groupNames = new Map(groups.map(({ id, name }) => [id, name]));
  return connections.map((input, index) => {
    const entry = parseDesktopEntry(entrySchema, input, index);
    return readEntry(entry, groupNames.get(entry.groupId));
  });
}
