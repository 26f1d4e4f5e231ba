import {
  asBytes,
  type ByteString,
  decodeUtf8,
  EMPTY_BYTES,
  encodeUtf8,
} from '../bytes/byteString';
import { toDisplayText } from '../bytes/escapedText';
import {
  createReplyMask,
  isSecretConfigName,
  SECRET_MASK,
} from '../cli/maskSecrets';
import type { Endpoint } from '../connection/Connector';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import {
  expectMap,
  type RespReply,
  ServerError,
  StatusReply,
} from '../resp/reply';
import type { Writer } from '../write/Writer';

/** The parameters that people change, in the order in which they are listed. */
const COMMON_PARAMETER_NAMES = [
  'maxmemory',
  'maxmemory-policy',
  'maxclients',
  'timeout',
  'client-output-buffer-limit',
  'slowlog-log-slower-than',
  'latency-monitor-threshold',
  'save',
  'stop-writes-on-bgsave-error',
  'appendonly',
  'appendfsync',
  'repl-backlog-size',
  'activedefrag',
  'notify-keyspace-events',
];

export interface ConfigParameter {
  name: string;
  isCommon: boolean;
  isSecret: boolean;
  /** Empty for a secret, whose value is never kept. */
  value: ByteString;
  /** The value as shown: escaped, or masked. */
  displayValue: string;
}

export function createParameter(
  name: string,
  value: ByteString,
): ConfigParameter {
  const isSecret = isSecretConfigName(name);
  return {
    name,
    isCommon: COMMON_PARAMETER_NAMES.includes(name),
    isSecret,
    value: isSecret ? EMPTY_BYTES : value,
    displayValue: isSecret && value !== '' ? SECRET_MASK : toDisplayText(value),
  };
}

/** KeyDB answers with an array for a parameter that is a list, such as `tls-allowlist`. */
function readParameterValue(value: RespReply): ByteString {
  if (value === null || value instanceof ServerError) return EMPTY_BYTES;
  if (value instanceof StatusReply) return value.bytes;
  return asBytes(
    Array.isArray(value)
      ? value.map(readParameterValue).join(' ')
      : String(value),
  );
}

/** Parses the reply of CONFIG GET, sorted by name. */
export function parseConfiguration(
  reply: RespReply | undefined,
): ConfigParameter[] {
  return [...expectMap(reply)]
    .map(([name, value]) => createParameter(name, readParameterValue(value)))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}

/** The common parameters come first. */
export async function fetchConfiguration(
  node: CommandRunner,
): Promise<ConfigParameter[]> {
  const reply = await runCommand(node, ['CONFIG', 'GET', '*']);
  const parameters = parseConfiguration(reply);
  return [
    ...COMMON_PARAMETER_NAMES.flatMap((commonName) =>
      parameters.filter(({ name }) => name === commonName),
    ),
    ...parameters.filter(({ isCommon }) => !isCommon),
  ];
}

/** Keeps the parameters whose name or shown value has every word of `query`. */
export function searchConfiguration(
  parameters: readonly ConfigParameter[],
  query: string,
): ConfigParameter[] {
  const terms = query.toLowerCase().split(/[\s_]+/);
  return parameters.filter(({ name, displayValue }) => {
    const text = `${name} ${displayValue}`.toLowerCase();
    return terms.every((term) => text.includes(term));
  });
}

/** Rejects with the server's refusal, in which an echoed secret is masked. */
export async function setParameter(
  writer: Writer,
  endpoint: Endpoint,
  name: string,
  value: ByteString,
): Promise<void> {
  const args = [...['CONFIG', 'SET', name].map(encodeUtf8), value];
  const node = writer.session.main.forNode(endpoint);
  const [reply] = await writer.send([], () => node.runBatch([args]));
  if (!(reply instanceof ServerError)) return;
  if (!isSecretConfigName(name)) throw reply;
  const maskSecrets = createReplyMask(args, { reply });
  throw new ServerError(
    decodeUtf8(maskSecrets(encodeUtf8(reply.message), undefined)),
  );
}
