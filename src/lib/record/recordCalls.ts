import type { ByteString } from '../bytes/byteString';
import { formatStoredCommand } from '../cli/cliEntry';
import {
  type CommandCatalog,
  createKeyIndexTest,
  findCommandSpec,
} from '../cli/commandCatalog';
import { getCommandName, getSubcommandName } from '../cli/commandNames';
import { listKnownSecrets, maskArguments } from '../cli/maskSecrets';
import type { Endpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import { resolveWithin } from '../resolveWithin';
import type { Call } from '../server/Call';
import {
  type ClientEntry,
  fetchClientCount,
  fetchClients,
  MAX_LISTED_CLIENT_COUNT,
} from '../server/clients';
import { runTaskInSlices, type Task } from '../task';
import type { CapturedCall } from './CallCollector';
import {
  type Capture,
  captureCalls,
  type CaptureOptions,
} from './captureCalls';

const CALLS_PER_STEP = 25;
const CLIENT_LIST_TIMEOUT_MS = 3000;
/** These name keys without being read-only. The writes of a script are calls of their own. */
const NON_WRITING_COMMAND =
  /^(EVAL|EVALSHA|FCALL|WATCH|S(UN)?SUBSCRIBE|SPUBLISH)$/;

export interface RecordedCall extends Call {
  /** The position in the recording. */
  index: number;
  dbIndex: number;
  commandName: string;
  /** Empty if the server denies COMMAND. */
  keys: ByteString[];
  isWrite: boolean;
}

export type Recording = Capture<RecordedCall>;

interface RecordOptions extends CaptureOptions {
  catalog: CommandCatalog;
}

interface CallContext extends RecordOptions {
  clients: readonly ClientEntry[];
  knownSecrets: readonly ByteString[];
}

/** Leaves out the app's own calls, and masks secrets. */
function* describeCalls(
  capturedCalls: readonly CapturedCall[],
  { catalog, key, clients, knownSecrets }: CallContext,
): Task<RecordedCall[]> {
  const clientByAddress = new Map(clients.map((item) => [item.address, item]));
  const calls: RecordedCall[] = [];
  for (const [index, { args: rawArgs, ...fields }] of capturedCalls.entries()) {
    if (index % CALLS_PER_STEP === 0) yield;
    const client = clientByAddress.get(fields.clientAddress);
    const args = maskArguments(rawArgs, { knownSecrets });
    const spec = findCommandSpec(args, catalog);
    const isKeyIndex = createKeyIndexTest(args, catalog);
    const keys = [...new Set(args.filter((_arg, at) => isKeyIndex(at)))];
    const hasOtherKeys = key && spec && !keys.includes(key.name);
    if (client?.isOwn || hasOtherKeys) continue;

    const name = getCommandName(args);
    const hasSubcommands = !!catalog.get(name)?.subcommands.size;
    calls.push({
      ...fields,
      index,
      clientName: client?.name ?? '',
      commandName: hasSubcommands ? getSubcommandName(args).trim() : name,
      commandLine: formatStoredCommand(args),
      keys,
      isWrite:
        keys.length > 0 &&
        spec?.isReadOnly === false &&
        !NON_WRITING_COMMAND.test(name),
    });
  }
  return calls;
}

/** MONITOR gives only addresses. Returns no clients if their list is large. */
async function fetchNamedClients(session: Session, endpoint: Endpoint) {
  const node = session.main.forNode(endpoint);
  const clientCount = (await fetchClientCount(node)) ?? Infinity;
  return clientCount > MAX_LISTED_CLIENT_COUNT
    ? []
    : fetchClients(node, session);
}

/** Records the calls that one node receives. Rejects if that could harm it, or is denied. */
export async function recordCalls(
  session: Session,
  options: RecordOptions,
): Promise<Recording> {
  const knownSecrets = listKnownSecrets(await session.readSecrets());
  const capture = await session.runJob(options.signal, () =>
    captureCalls(session, options),
  );
  // A failure costs only the names.
  const clients = await resolveWithin(
    fetchNamedClients(session, options.endpoint).catch(() => []),
    CLIENT_LIST_TIMEOUT_MS,
    () => [],
  );
  const calls = await runTaskInSlices(
    describeCalls(capture.calls, { ...options, clients, knownSecrets }),
  );
  return { ...capture, calls };
}
