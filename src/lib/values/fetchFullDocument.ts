import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { AppError } from '../errors';
import { runCommand } from '../resp/CommandRunner';
import { expectOptionalBytes } from '../resp/reply';

/** Reads all of a string or JSON key in one command. Rejects with `value.keyGone`. */
export async function fetchFullDocument(
  executor: CommandExecutor,
  key: ByteString,
  isJsonKey: boolean,
): Promise<ByteString> {
  const bytes = expectOptionalBytes(
    await runCommand(executor.forKey(key), [
      isJsonKey ? 'JSON.GET' : 'GET',
      key,
    ]),
  );
  if (bytes !== null) return bytes;
  throw new AppError('value.keyGone', 'The key no longer exists');
}
