import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import { parseRedirection } from '../cluster/redirection';
import {
  type CommandExecutor,
  type KeyRequest,
  runRequests,
} from '../connection/CommandExecutor';
import { groupByNode, type NodeGroup } from '../connection/groupByNode';
import { type ExclusiveRunner, runCommand } from '../resp/CommandRunner';
import {
  expectValue,
  isUnavailable,
  type RespReply,
  returnServerError,
  ServerError,
} from '../resp/reply';

/** Ends a transaction or a watch, and closes the socket if that fails. */
export async function resetSocket(
  runner: ExclusiveRunner,
  commandName: 'DISCARD' | 'EXEC' | 'UNWATCH',
): Promise<void> {
  try {
    await runCommand(runner, [commandName]);
  } catch {
    runner.close();
  }
}

function toTransaction({ key, commands }: KeyRequest): KeyRequest {
  return { key, commands: [['MULTI'], ...commands, ['EXEC']] };
}

/** Returns the reply to EXEC, or the first error, which explains more than EXECABORT. */
function getTransactionResult(replies: RespReply[]): RespReply {
  // If an ACL denies MULTI, each command has run by itself.
  if (isUnavailable(replies[0])) return replies.slice(1, -1);
  const execReply = replies.at(-1) ?? null;
  if (Array.isArray(execReply)) return execReply;
  return replies.find((reply) => reply instanceof ServerError) ?? execReply;
}

/** Follows redirections. A ServerError is returned, not thrown. */
function runRedirectedTransaction(
  executor: CommandExecutor,
  request: KeyRequest,
): Promise<RespReply> {
  const { key, commands } = toTransaction(request);
  return executor
    .runExclusive(key, async (runner) =>
      expectValue(getTransactionResult(await runner.runBatch(commands))),
    )
    .catch(returnServerError);
}

/**
 * Runs each of `requests` as a transaction of its own, in one round trip per
 * node, and returns its replies or the error that stopped it, by key.
 * `runForKeys` does not fit, since it would follow a redirection for single
 * commands and so split a transaction.
 */
export async function runTransactions(
  executor: CommandExecutor,
  requests: readonly KeyRequest[],
): Promise<Map<ByteString, RespReply>> {
  const resultByKey = new Map<ByteString, RespReply>();
  const runGroup = async ({ node, items }: NodeGroup<KeyRequest>) => {
    const repliesByRequest = await runRequests(
      node,
      items.map(toTransaction),
    ).catch((error: unknown) => {
      if (error instanceof NodeFailure) return items.map(() => [error]);
      throw error;
    });
    for (const [index, request] of items.entries()) {
      const result = getTransactionResult(repliesByRequest[index] ?? []);
      resultByKey.set(
        request.key,
        parseRedirection(result, node.endpoint)
          ? await runRedirectedTransaction(executor, request)
          : result,
      );
    }
  };
  const groups = groupByNode(executor, requests, ({ key }) => key);
  await Promise.all(groups.map(runGroup));
  return resultByKey;
}
