import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import { parseRedirection } from '../cluster/redirection';
import {
  type CommandExecutor,
  type KeyRequest,
  runRequests,
} from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import { groupBy } from '../groupBy';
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
  const groups = groupBy(requests, ({ key }) =>
    formatEndpoint(executor.locateKey(key)),
  );

  const runGroup = async (group: [KeyRequest, ...KeyRequest[]]) => {
    const node = executor.forNode(executor.locateKey(group[0].key));
    const repliesByRequest = await runRequests(
      node,
      group.map(toTransaction),
    ).catch((error: unknown) => {
      if (error instanceof NodeFailure) return group.map(() => [error]);
      throw error;
    });
    for (const [index, request] of group.entries()) {
      const result = getTransactionResult(repliesByRequest[index] ?? []);
      resultByKey.set(
        request.key,
        parseRedirection(result, node.endpoint)
          ? await runRedirectedTransaction(executor, request)
          : result,
      );
    }
  };
  await Promise.all([...groups.values()].map(runGroup));
  return resultByKey;
}
