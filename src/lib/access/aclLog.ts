import { toDisplayText } from '../bytes/escapedText';
import { groupBy } from '../groupBy';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import { expectMap, type RespReply } from '../resp/reply';
import type { Caller } from '../server/Call';
import { parseClientLine } from '../server/clients';

/** The default length of the server's log. */
const MAX_ENTRY_COUNT = 128;

/** An entry of ACL LOG, which groups repeats that are less than a minute apart. */
export interface Denial extends Caller {
  /** `command`, `key`, `channel`, `auth`, or a reason of a later server. */
  reason: string;
  username: string;
  /** The denied command, key or channel. */
  object: string;
  count: number;
  /** The latest occurrence, which the client fields also describe. */
  atMs: number;
}

function parseDenial(entry: RespReply, clockMs: number): Denial[] {
  const elements = Array.isArray(entry) ? entry : [];
  const hasNames = elements.every(
    (element, index) => index % 2 === 1 || typeof element === 'string',
  );
  const fields = expectMap(hasNames ? elements : []);
  const getText = (name: string) => {
    const value = fields.get(name);
    return typeof value === 'string' ? toDisplayText(value) : '';
  };
  const count = fields.get('count');
  if (typeof count !== 'number') return [];
  const client = parseClientLine(getText('client-info'));
  return [
    {
      reason: getText('reason'),
      username: getText('username'),
      object: getText('object'),
      count,
      atMs: clockMs - parseFloat(getText('age-seconds')) * 1000,
      clientName: client.name,
      clientAddress: client.address,
    },
  ];
}

/** The times are on the clock that read `clockMs` at the reply. An error reply gives no entries. */
export function parseAclLog(
  reply: RespReply | undefined,
  clockMs: number,
): Denial[] {
  const entries = Array.isArray(reply) ? reply : [];
  return entries.flatMap((entry) => parseDenial(entry, clockMs));
}

export interface UserDenials {
  username: string;
  /** One for each reason and object, newest first. */
  denials: Denial[];
}

/** The user with the newest denial comes first. */
function groupDenials(denials: readonly Denial[]): UserDenials[] {
  const newestFirst = [...denials].sort(
    (first, second) => second.atMs - first.atMs,
  );
  const mergeRepeats = (entries: readonly Denial[]) =>
    [...groupBy(entries, ({ reason, object }) => `${reason} ${object}`)].map(
      ([, repeats]) => ({
        ...repeats[0],
        count: repeats.reduce((sum, { count }) => sum + count, 0),
      }),
    );
  return [...groupBy(newestFirst, ({ username }) => username)].map(
    ([username, entries]) => ({ username, denials: mergeRepeats(entries) }),
  );
}

export async function fetchDenials(
  node: CommandRunner,
): Promise<UserDenials[]> {
  const reply = await runCommand(node, ['ACL', 'LOG', MAX_ENTRY_COUNT]);
  return groupDenials(parseAclLog(reply, Date.now()));
}
