import type { ServerNode } from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import { type ErrorInfo, toErrorInfo } from '../errors';
import { runCommand } from '../resp/CommandRunner';
import { expectNumber } from '../resp/reply';
import type { Writer } from '../write/Writer';

export interface PrimaryFailure {
  address: string;
  error: ErrorInfo;
}

export interface PrimaryOutcomes<Result> {
  primaryCount: number;
  /** One per primary that succeeded. */
  results: Result[];
  failures: PrimaryFailure[];
}

async function runOnPrimaries<Result>(
  session: Session,
  task: (node: ServerNode) => Promise<Result>,
): Promise<PrimaryOutcomes<Result>> {
  // After a failover, a former primary would refuse and its shard would keep its keys.
  await session.refreshRouting();
  const primaries = session.main.listPrimaries();
  const results: Result[] = [];
  const failures: PrimaryFailure[] = [];
  await Promise.all(
    primaries.map(async (node) => {
      try {
        results.push(await task(node));
      } catch (error) {
        const address = formatEndpoint(node.endpoint);
        failures.push({ address, error: toErrorInfo(error) });
      }
    }),
  );
  return { primaryCount: primaries.length, results, failures };
}

/** Returns the number of keys that each primary holds in the session's database. */
export function countDatabaseKeys(
  session: Session,
): Promise<PrimaryOutcomes<number>> {
  return runOnPrimaries(session, async (node) =>
    expectNumber(await runCommand(node, ['DBSIZE'])),
  );
}

/** Empties the session's database on every primary. One that fails does not stop the others. */
export function flushDatabase(
  writer: Writer,
): Promise<PrimaryOutcomes<unknown>> {
  // ASYNC removes the keys at once and frees their memory without blocking the server.
  return runOnPrimaries(writer.session, (node) =>
    writer.send('any', () => runCommand(node, ['FLUSHDB', 'ASYNC'])),
  );
}
