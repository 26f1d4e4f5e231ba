import type { KeySource } from '../../keys/ValueReader';
import { isUnavailable, ServerError } from '../../resp/reply';
import type { EditTarget } from '../Collection';
import { fetchPlainRows } from './fetchPlainRows';
import { createPlainRead } from './plainRead';
import {
  MAX_PART_ROW_COUNT,
  type RowPart,
  type RowRead,
  type RowRequest,
} from './Row';
import { createScriptRead } from './rowScript';

/** A denial of a key, or of a command inside the script, does not name the script command. */
export function isScriptRefusal(reply: unknown): boolean {
  return isUnavailable(reply) && /\beval/i.test(reply.message);
}

/** Reads one part of a collection, bounded in bytes and in server time. */
export async function fetchRows(
  source: KeySource,
  unboundedRequest: RowRequest,
): Promise<RowPart> {
  const { executor, scripts, key } = source;
  const count = Math.min(unboundedRequest.count, MAX_PART_ROW_COUNT);
  const request = { ...unboundedRequest, count };
  const runner = executor.forKey(key);
  const { commandName } = scripts;
  if (!commandName) return fetchPlainRows(runner, key, request);

  const read = createScriptRead(commandName, key, request);
  const replies = await runner.runBatch(read.commands);
  const [reply] = replies;
  if (!(reply instanceof ServerError)) return read.parseReplies(replies);
  if (isScriptRefusal(reply)) {
    scripts.excludeCommand(commandName);
    return fetchRows(source, request);
  }
  // Plain commands report the cause more clearly than a script does, or else they work.
  const part = await fetchPlainRows(runner, key, request);
  scripts.excludeCommand(commandName);
  return part;
}

/** For the check of an edit, which reads rows whose size is known. */
export function createRowRead(
  { key, scriptCommandName }: EditTarget,
  request: RowRequest,
): RowRead {
  return scriptCommandName
    ? createScriptRead(scriptCommandName, key, {
        ...request,
        isLargeReadAllowed: true,
      })
    : createPlainRead(key, request);
}
