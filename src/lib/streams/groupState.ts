import type { ByteString } from '../bytes/byteString';
import { AppError } from '../errors';
import type { KeySource } from '../keys/ValueReader';
import { runCommand } from '../resp/CommandRunner';
import {
  expectArray,
  expectBytes,
  expectMap,
  expectNumber,
  type RespReply,
} from '../resp/reply';
import { type ConsumerGroup, parseGroup } from '../values/streamGroups';

export interface GroupAddress {
  key: ByteString;
  group: ByteString;
}

export interface Consumer {
  name: ByteString;
  pendingCount: number;
  idleMs: number;
}

export async function fetchGroups({
  executor,
  key,
}: KeySource): Promise<ConsumerGroup[]> {
  const reply = await runCommand(executor.forKey(key), [
    'XINFO',
    'GROUPS',
    key,
  ]);
  return expectArray(reply).map(parseGroup);
}

/** Rejects with `streams.groupMissing` if the stream has no group called `name`. */
export async function fetchGroup(
  source: KeySource,
  name: ByteString,
): Promise<ConsumerGroup> {
  const group = (await fetchGroups(source)).find((item) => item.name === name);
  if (group) return group;
  throw new AppError('streams.groupMissing', 'XINFO GROUPS lacks the group');
}

function parseConsumer(reply: RespReply): Consumer {
  const fields = expectMap(reply);
  return {
    name: expectBytes(fields.get('name')),
    pendingCount: expectNumber(fields.get('pending')),
    idleMs: expectNumber(fields.get('idle')),
  };
}

/** The consumers with the most pending entries come first. */
export async function fetchConsumers(
  { executor, key }: KeySource,
  group: ByteString,
): Promise<Consumer[]> {
  const reply = await runCommand(executor.forKey(key), [
    'XINFO',
    'CONSUMERS',
    key,
    group,
  ]);
  return expectArray(reply)
    .map(parseConsumer)
    .sort((a, b) => b.pendingCount - a.pendingCount || a.idleMs - b.idleMs);
}
