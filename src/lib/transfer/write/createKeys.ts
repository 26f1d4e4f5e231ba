import type { KeyOutcomeCounter } from '../../bulk/KeyOutcomeCounter';
import type { KeyRequest } from '../../connection/CommandExecutor';
import { ServerError } from '../../resp/reply';
import type { Writer } from '../../write/Writer';
import type { KeyPart } from '../KeyPart';
import type { CachedScript } from './CachedScript';
import { getRemainingMs, listPartWrites } from './listPartWrites';

/**
 * Runs the commands in ARGV, each after its length, unless the key exists. A
 * script has no rollback, so it checks the ACL first and removes the key after
 * an error. Before Redis 7, the only such check is to run UNLINK. A server
 * refuses only a script's first write for lack of memory, so a SET without
 * effect precedes that.
 */
export const CREATE_SCRIPT = `
local key, commands, index = KEYS[1], {}, 1
if redis.call('EXISTS', key) == 1 then return 0 end
while index <= #ARGV do
  local command = {unpack(ARGV, index + 1, index + tonumber(ARGV[index]))}
  if redis.acl_check_cmd and not redis.acl_check_cmd(unpack(command)) then
    return redis.error_reply('NOPERM This user may not run ' .. command[1] .. ' on this key')
  end
  commands[#commands + 1], index = command, index + #command + 1
end
if not redis.acl_check_cmd then
  local probe = redis.pcall('SET', key, '', 'XX')
  if probe and probe.err:find('OOM') then return redis.error_reply(probe.err:match('OOM[^\\r]*')) end
  if #commands > 1 then redis.call('UNLINK', key) end
end
for _, command in ipairs(commands) do
  local reply = redis.pcall(unpack(command))
  if type(reply) == 'table' and reply.err then
    redis.pcall('UNLINK', key)
    return reply
  end
end
return 1`;

function createRequest(
  part: KeyPart,
  script: CachedScript,
  hasStreamCounters: boolean,
): KeyRequest {
  const { key, type, rows, expiresAt } = part;
  const ttlMs = expiresAt && getRemainingMs(expiresAt);
  if (type === 'string') {
    const options = ttlMs ? ['NX', 'PX', ttlMs] : ['NX'];
    return { key, commands: [['SET', key, ...rows.flat(), ...options]] };
  }
  const target = { name: key, isNew: true, hasStreamCounters };
  const commands = listPartWrites(target, part);
  if (ttlMs) commands.push(['PEXPIRE', key, ttlMs]);
  const args = commands.flatMap((command) => [command.length, ...command]);
  return script.createRequest(key, args);
}

interface CreateContext {
  writer: Writer;
  counter: KeyOutcomeCounter;
  /** `CREATE_SCRIPT`. A string does not need it. */
  script: CachedScript;
  hasStreamCounters: boolean;
}

/** Creates each small key with one command, in one round trip. A key that exists stays as it is. */
export async function createKeys(
  { writer, counter, script, hasStreamCounters }: CreateContext,
  parts: readonly KeyPart[],
): Promise<void> {
  if (parts.length === 0) return;
  const keys = parts.map(({ key }) => key);
  const repliesByKey = await counter.sendWrites(
    writer,
    keys,
    parts.map((part) => createRequest(part, script, hasStreamCounters)),
  );
  keys.forEach((key, index) => {
    const reply = repliesByKey[index]?.[0];
    if (reply instanceof ServerError) counter.addWriteError([key], reply);
    else if (reply) counter.counts.succeeded++;
    else counter.counts.unchanged++;
  });
}
