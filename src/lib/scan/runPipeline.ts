import type { CommandRunner } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import type { RespReply } from '../resp/reply';
import { yieldToEventLoop } from '../yieldToEventLoop';

/** Holds three commands for each key of the first batch. Encoding many more in one task would block the UI. */
const MAX_WRITE_COMMAND_COUNT = 16_000;

/**
 * Runs `commands` in one round trip. A long list leaves in several writes, each
 * from its own task, and none of them waits for a reply.
 */
export async function runPipeline(
  runner: CommandRunner,
  commands: readonly Command[],
): Promise<RespReply[]> {
  const replies = runner.runBatch(commands.slice(0, MAX_WRITE_COMMAND_COUNT));
  if (commands.length <= MAX_WRITE_COMMAND_COUNT) return replies;
  const [firstReplies, laterReplies] = await Promise.all([
    replies,
    yieldToEventLoop().then(() =>
      runPipeline(runner, commands.slice(MAX_WRITE_COMMAND_COUNT)),
    ),
  ]);
  return firstReplies.concat(laterReplies);
}
