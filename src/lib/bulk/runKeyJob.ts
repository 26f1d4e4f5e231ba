import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import { runTaskInSlices, type Task } from '../task';
import type { Writer } from '../write/Writer';
import type { JobOptions } from './JobReport';
import { type KeyJobReport, runCountedJob } from './runCountedJob';
import { type TtlOptions, TtlWriter } from './TtlWriter';
import { unlinkKeys } from './unlinkKeys';

const KEY_BATCH_SIZE = 500;

export type KeyAction = { kind: 'delete' } | ({ kind: 'ttl' } & TtlOptions);

type KeysByAddress = Map<string, readonly ByteString[]>;

function* groupKeysByAddress(
  executor: CommandExecutor,
  keys: readonly ByteString[],
): Task<KeysByAddress> {
  const [primary, ...otherPrimaries] = executor.listPrimaries();
  if (primary && otherPrimaries.length === 0) {
    return new Map([[formatEndpoint(primary.endpoint), keys]]);
  }
  const keysByAddress = new Map<string, ByteString[]>();
  let visitedCount = 0;
  for (const key of keys) {
    const address = formatEndpoint(executor.locateKey(key));
    const nodeKeys = keysByAddress.get(address);
    if (nodeKeys) nodeKeys.push(key);
    else keysByAddress.set(address, [key]);
    if (++visitedCount % 100 === 0) yield;
  }
  return keysByAddress;
}

/**
 * Applies `action` to exactly `keys`, which are distinct, on all primaries
 * concurrently and with one batch in flight on each. Never rejects and never
 * resends an unanswered write. A failed cluster node stops only its own keys.
 */
export function runKeyJob(
  writer: Writer,
  action: KeyAction,
  keys: readonly ByteString[],
  options: JobOptions<KeyJobReport> = {},
): Promise<KeyJobReport> {
  return runCountedJob(writer, keys.length, options, async (job) => {
    const { counter } = job;
    const ttlWriter =
      action.kind === 'ttl'
        ? new TtlWriter(writer, action, counter)
        : undefined;
    const errors: unknown[] = [];

    const runOnNode = async (
      address: string,
      nodeKeys: readonly ByteString[],
    ) => {
      for (let offset = 0; offset < nodeKeys.length; offset += KEY_BATCH_SIZE) {
        await job.waitUntilReady();
        if (errors.length > 0 || counter.nodeFailures.has(address)) return;
        if (options.signal?.aborted) return;
        const batch = nodeKeys.slice(offset, offset + KEY_BATCH_SIZE);
        if (ttlWriter) await ttlWriter.writeBatch(batch);
        else await unlinkKeys(writer, batch, counter);
        job.reportProgress();
      }
    };

    const keysByAddress = await runTaskInSlices(
      groupKeysByAddress(writer.session.jobs, keys),
    );
    // The counts are complete only once the batch of every node has settled.
    await Promise.all(
      [...keysByAddress].map(([address, nodeKeys]) =>
        runOnNode(address, nodeKeys).catch((error) => errors.push(error)),
      ),
    );
    if (errors.length > 0) throw errors[0];
  });
}
