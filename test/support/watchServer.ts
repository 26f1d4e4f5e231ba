import type { ConnectionSeed } from '../../dev/AppSeed';
import { type RunningNode, startNode } from '../../dev/server/startNode';
import { waitUntil } from '../../dev/waitUntil';
import type { Endpoint } from '../../src/lib/connection/Connector';
import type { Finding } from '../../src/lib/findings/Finding';
import { advanceStatus, createStatus } from '../../src/lib/server/ServerStatus';
import { StatusMonitor } from '../../src/lib/server/StatusMonitor';
import '../../src/translations';
import { openTestSession } from './openTestSession';

const POLL_DELAY_MS = 100;
const TIMEOUT_MS = 30_000;
const nodes: RunningNode[] = [];

afterEach(() => Promise.all(nodes.splice(0).map((node) => node.stop())));

/** Starts a server for one test. Its slow log ignores the delays of a loaded machine. */
export async function startTestNode(...config: string[]) {
  const node = await startNode({
    config: ['slowlog-log-slower-than -1', ...config],
  });
  nodes.push(node);
  return node;
}

/** Starts a primary, and a replica that has acknowledged a write. */
export async function startReplicatedPair() {
  const primary = await startTestNode();
  const replica = await startTestNode(
    `replicaof ${primary.host} ${primary.port}`,
  );
  await waitUntil(async () => {
    await primary.client.run('SET', 'ready', 1);
    await primary.client.run('WAIT', 1, 100);
    return /state=online,offset=[1-9]/.test(await primary.readText('INFO'));
  });
  return { primary, replica };
}

/** Connects to `server` and takes the first reading. */
export async function watchServer(
  server: Endpoint,
  overrides?: Partial<ConnectionSeed>,
) {
  const { session, recorder } = await openTestSession(server, overrides);
  const monitor = new StatusMonitor(session);
  await monitor.poll();

  /** Runs `beforePoll` and polls, until `select` gives a truthy value. */
  async function pollUntil<Value>(
    select: (status: StatusMonitor['status']) => Value,
    beforePoll?: () => unknown,
  ): Promise<NonNullable<Value>> {
    const deadlineMs = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
      await beforePoll?.();
      const value = select(await monitor.poll());
      if (value) return value;
      await new Promise((resolve) => setTimeout(resolve, POLL_DELAY_MS));
    }
    throw new Error(`No match in ${JSON.stringify(monitor.status.findings)}`);
  }

  const waitForFinding = (
    title: RegExp,
    beforePoll?: () => unknown,
  ): Promise<Finding> =>
    pollUntil(
      ({ findings }) => findings.find((finding) => title.test(finding.title)),
      beforePoll,
    );

  return { session, recorder, monitor, pollUntil, waitForFinding };
}

/** The findings of a real reading, with the INFO fields that need a long wait or a full disk replaced. */
export function listFindingsWith({ reading }, fields) {
  const info = new Map([
    ['later', new Map(Object.entries(fields))],
    ...reading.nodes[0].info,
  ]);
  const nodes = [{ ...reading.nodes[0], info }];
  return advanceStatus(createStatus(), { ...reading, nodes }).findings;
}
