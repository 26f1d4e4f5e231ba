import { asBytes, type ByteString } from '../bytes/byteString';
import { toDisplayText } from '../bytes/escapedText';
import { type CommandCatalog, findRoutingKey } from '../cli/commandCatalog';
import { getCommandName } from '../cli/commandNames';
import { groupBy } from '../groupBy';
import { getCallerName } from '../server/Call';
import type { LoggedCall } from '../server/slowLog';

/** The window of the finding about slow commands, which leads to these groups. */
const RECENT_WINDOW_MS = 60_000;
/** How the server ends an argument, or a list of them, that it has shortened. */
const SHORTENED_ARGUMENT = /\.\.\. \(\d+ more (bytes|arguments)\)$/;

export interface CallGroup<Entry> {
  id: string;
  commandName: string;
  /** The key, or for a command without one its first argument, such as a pattern. */
  subject?: ByteString;
  callCount: number;
  latestAtMs: number;
  /** The call with the highest amount. */
  worstCall: Entry;
  /** Most frequent first. */
  callerNames: string[];
}

/** The first key of the call, unless the log holds only its start. */
export function findLoggedKey(
  { args }: LoggedCall,
  catalog: CommandCatalog,
): ByteString | undefined {
  const key = findRoutingKey(args, catalog);
  return key === undefined || SHORTENED_ARGUMENT.test(key) ? undefined : key;
}

function findSubject({ args }: LoggedCall, catalog: CommandCatalog) {
  const [, firstArgument] = args;
  // A number, such as the cursor of SCAN, differs in every call.
  const isNumber = /^\d+$/.test(firstArgument ?? '');
  return (
    findRoutingKey(args, catalog) ?? (isNumber ? undefined : firstArgument)
  );
}

/**
 * Groups `calls` by command and key. Those with the highest sum of amounts in
 * the log's last minute come first, so that an old incident hides no current one.
 */
export function groupCalls<Entry extends LoggedCall>(
  calls: readonly Entry[],
  catalog: CommandCatalog,
  getAmount: (call: Entry) => number,
): CallGroup<Entry>[] {
  const getLatestMs = (entries: readonly Entry[]) =>
    Math.max(...entries.map(({ atMs }) => atMs));
  const recentStartMs = getLatestMs(calls) - RECENT_WINDOW_MS;
  const sumAmounts = (entries: readonly Entry[], startMs = 0) =>
    entries
      .filter(({ atMs }) => atMs >= startMs)
      .reduce((sum, entry) => sum + getAmount(entry), 0);

  const membersById = groupBy(
    calls,
    (call) =>
      `${getCommandName(call.args)} ${findSubject(call, catalog) ?? ''}`,
  );
  return [...membersById]
    .sort(
      ([, first], [, second]) =>
        sumAmounts(second, recentStartMs) - sumAmounts(first, recentStartMs) ||
        sumAmounts(second) - sumAmounts(first),
    )
    .map(([id, members]) => ({
      id,
      commandName: toDisplayText(asBytes(getCommandName(members[0].args))),
      subject: findSubject(members[0], catalog),
      callCount: members.length,
      latestAtMs: getLatestMs(members),
      worstCall: members.reduce((worst, call) =>
        getAmount(call) > getAmount(worst) ? call : worst,
      ),
      callerNames: [...groupBy(members, getCallerName)]
        .sort(([, first], [, second]) => second.length - first.length)
        .map(([name]) => name)
        .filter(Boolean),
    }));
}
