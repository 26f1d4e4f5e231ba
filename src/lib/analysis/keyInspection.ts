import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { runCommand } from '../resp/CommandRunner';
import { expectNumber } from '../resp/reply';
import { COUNT_COMMAND_NAMES, type RowType } from '../values/rows/Row';

/** Up to this many elements, an exact size holds the server for about 5 ms at most. */
export const MAX_UNCONFIRMED_ELEMENT_COUNT = 25_000;

export interface IdleTimes {
  keyCount: number;
  minSeconds: number;
  medianSeconds: number;
}

/** MEMORY USAGE extrapolates a collection's size from five elements. */
export function hasSampledSize(type: string): type is RowType {
  return type in COUNT_COMMAND_NAMES;
}

/**
 * Measures every element, which takes the server time in proportion to their
 * number, so a large key needs `confirm`. Resolves with null if the key is gone,
 * and with undefined if `confirm` declines.
 */
export async function fetchExactSize(
  executor: CommandExecutor,
  { key, type }: { key: ByteString; type: string },
  confirm: (elementCount: number) => Promise<boolean>,
): Promise<number | null | undefined> {
  const runner = executor.forKey(key);
  const elementCount = hasSampledSize(type)
    ? expectNumber(await runCommand(runner, [COUNT_COMMAND_NAMES[type], key]))
    : 1;
  const needsConfirmation = elementCount > MAX_UNCONFIRMED_ELEMENT_COUNT;
  if (needsConfirmation && !(await confirm(elementCount))) return undefined;
  const size = await runCommand(runner, ['MEMORY', 'USAGE', key, 'SAMPLES', 0]);
  return size === null ? null : expectNumber(size);
}

/** Resolves with null if the server cannot tell, as under an LFU eviction policy. It touches no key. */
export async function fetchIdleTimes(
  executor: CommandExecutor,
  keys: readonly ByteString[],
): Promise<IdleTimes | null> {
  const replies = await executor.runForKeys(
    keys.map((key) => ({ key, commands: [['OBJECT', 'IDLETIME', key]] })),
  );
  const seconds = replies
    .flat()
    .filter((reply) => typeof reply === 'number')
    .sort((first, second) => first - second);
  const [minSeconds] = seconds;
  if (minSeconds === undefined) return null;
  const medianSeconds = seconds[seconds.length >> 1] ?? minSeconds;
  return { keyCount: seconds.length, minSeconds, medianSeconds };
}
