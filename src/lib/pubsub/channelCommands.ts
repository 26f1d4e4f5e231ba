import type { ByteString } from '../bytes/byteString';
import { formatName } from '../bytes/nameText';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { runCommand } from '../resp/CommandRunner';
import { expectBytesArray, expectNumber } from '../resp/reply';
import type { Writer } from '../write/Writer';
import type { Publication } from './parsePush';
import { getRoutingKey } from './subscription';

/** Returns the number of subscribers that received the message, on one node in a cluster. */
export async function publishMessage(
  writer: Writer,
  { channel, payload, isSharded }: Publication,
): Promise<number> {
  const kind = isSharded ? 'shard' : 'channel';
  const runner = writer.session.main.forKey(
    getRoutingKey({ kind, name: channel }),
  );
  const command = [isSharded ? 'SPUBLISH' : 'PUBLISH', channel, payload];
  writer.record({ subject: formatName(channel), after: payload });
  return expectNumber(await writer.send([], () => runCommand(runner, command)));
}

/** The channels that have a subscriber on any primary that answers, sorted. Rejects if none answers. */
export async function fetchActiveChannels(
  executor: CommandExecutor,
  { isSharded }: { isSharded: boolean },
): Promise<ByteString[]> {
  const command = ['PUBSUB', isSharded ? 'SHARDCHANNELS' : 'CHANNELS'];
  const requests = executor
    .listPrimaries()
    .map(async (node) => expectBytesArray(await runCommand(node, command)));
  const results = await Promise.allSettled(requests);
  const lists = results.flatMap((result) =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
  if (lists.length === 0) await Promise.all(requests);
  return [...new Set(lists.flat())].sort();
}
