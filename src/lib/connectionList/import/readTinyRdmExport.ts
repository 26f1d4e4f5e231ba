import { FAILSAFE_SCHEMA, load, YAMLException } from 'js-yaml';
import * as v from 'valibot';
import {
  flagSchema,
  getColorValues,
  getSeparatorValues,
  getServerValues,
  getSshValues,
  parseDesktopEntry,
  textSchema,
} from './desktopFields';
import {
  checkEntryCount,
  createImportError,
  type RejectedEntry,
  type SourceEntry,
} from './ImportSource';

const YAML_SEQUENCE = /^- +name:/m;

const serverEntries = {
  addr: textSchema,
  port: textSchema,
  username: textSchema,
  password: textSchema,
};

function createSectionSchema<Entries extends v.ObjectEntries>(
  entries: Entries,
) {
  return v.nullish(v.object({ enable: flagSchema, ...entries }));
}

const entrySchema = v.object({
  ...serverEntries,
  name: textSchema,
  network: textSchema,
  last_db: textSchema,
  mark_color: textSchema,
  key_separator: textSchema,
  ssl: createSectionSchema({
    allow_insecure: flagSchema,
    sni: textSchema,
    cafile: textSchema,
    certfile: textSchema,
    keyfile: textSchema,
  }),
  ssh: createSectionSchema({
    ...serverEntries,
    login_type: textSchema,
    pk_file: textSchema,
  }),
  sentinel: createSectionSchema({
    master: textSchema,
    username: textSchema,
    password: textSchema,
  }),
  proxy: v.nullish(v.object({ type: textSchema })),
});

/** An empty group has no `connections`. */
const groupSchema = v.union([
  v.object({ name: v.string(), connections: v.array(v.unknown()) }),
  v.object({
    name: v.string(),
    type: v.literal('group'),
    connections: v.optional(v.never()),
  }),
]);

function readEntry(
  entry: v.InferOutput<typeof entrySchema>,
  group: string,
): SourceEntry | RejectedEntry {
  const {
    name,
    addr: host,
    port,
    username,
    password,
    ssl,
    ssh,
    sentinel,
  } = entry;
  if (entry.network === 'unix') {
    return { label: name, error: { code: 'connections.importUnixSocket' } };
  }
  return {
    values: {
      name,
      group,
      dbIndex: entry.last_db || '0',
      ...getColorValues(entry.mark_color),
      ...getSeparatorValues(entry.key_separator || ':'),
      ...getServerValues(
        { host, port, username, password },
        sentinel?.enable ? { ...sentinel, name: sentinel.master } : undefined,
      ),
      ...(ssl?.enable && { tls: true, tlsServerName: ssl.sni }),
      ...(ssh?.enable &&
        getSshValues({ ...ssh, host: ssh.addr }, ssh.login_type !== 'pwd')),
      missingFiles: {
        tlsCa: ssl?.cafile,
        tlsClientCertificate: ssl?.certfile,
        tlsClientKey: ssl?.keyfile,
        sshPrivateKey: ssh?.pk_file,
      },
    },
    wasUnverified: ssl?.enable && ssl.allow_insecure,
    unusedOptions: Number(entry.proxy?.type) > 0 ? ['proxy'] : undefined,
  };
}

/** Every scalar stays text, so that a password such as `012345` keeps its digits. */
function parseYaml(text: string): unknown {
  try {
    return load(text, { schema: FAILSAFE_SCHEMA, maxAliases: 0 });
  } catch (error) {
    if (!(error instanceof YAMLException)) throw error;
    // The exception's message quotes the text, which holds passwords.
    const { line = 0, column = 0 } = error.mark ?? {};
    throw createImportError('connections.importSyntax', {
      line: line + 1,
      column: column + 1,
    });
  }
}

/** Reads Tiny RDM's connections.yaml. Returns undefined for another format. */
export function readTinyRdmExport(
  text: string,
): (SourceEntry | RejectedEntry)[] | undefined {
  const document = YAML_SEQUENCE.test(text) ? parseYaml(text) : undefined;
  if (!Array.isArray(document)) return undefined;
  const items = document.flatMap((item: unknown) =>
    v.is(groupSchema, item)
      ? (item.connections ?? []).map((input) => ({ input, group: item.name }))
      : { input: item, group: '' },
  );
  checkEntryCount(items.length);
  return items.map(({ input, group }, index) =>
    readEntry(parseDesktopEntry(entrySchema, input, index), group),
  );
}
