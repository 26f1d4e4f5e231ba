import type { ByteString } from '../bytes/byteString';
import { AppError } from '../errors';
import type { Command } from '../resp/encodeCommands';
import { expectValue, type RespValue } from '../resp/reply';
import { isScriptRefusal } from '../values/rows/fetchRows';
import type { KeySource } from './ValueReader';

/**
 * Runs a script that only reads `keys`, which share the slot of `source.key`.
 * Rejects with `common.scriptsUnavailable` if the server runs no script.
 */
export async function runReadScript(
  source: KeySource,
  script: string,
  args: Command,
  keys: readonly ByteString[] = [source.key],
): Promise<RespValue> {
  const { commandName } = source.scripts;
  if (commandName === undefined) {
    throw new AppError(
      'common.scriptsUnavailable',
      'The server refuses both EVAL_RO and EVAL',
    );
  }
  const [reply] = await source.executor
    .forKey(source.key)
    .runBatch([[commandName, script, keys.length, ...keys, ...args]]);
  if (!isScriptRefusal(reply)) return expectValue(reply);
  source.scripts.excludeCommand(commandName);
  return runReadScript(source, script, args, keys);
}
