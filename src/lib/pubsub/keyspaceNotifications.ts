import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { runCommand } from '../resp/CommandRunner';
import { expectBytes, expectMap } from '../resp/reply';
import { CHANNEL_ROUTING_KEY, type SubscriptionTarget } from './subscription';

export const NOTIFICATION_PARAMETER = 'notify-keyspace-events';

/** The flag of the parameter that turns on the channels with each prefix. */
const CHANNEL_KINDS = [
  { flag: 'K', prefix: '__keyspace@' },
  { flag: 'E', prefix: '__keyevent@' },
];
/** Every other flag selects a class of events. */
const EVENT_CLASS_FLAG = /[^KE]/;

/** The flags of which `target` needs one. Empty unless it subscribes to keyspace notifications. */
export function listNotificationFlags({
  kind,
  name,
}: SubscriptionTarget): string[] {
  if (kind === 'shard' || !name.startsWith('__key')) return [];
  const literalStart =
    kind === 'pattern' ? name.replace(/[*?[][^]*/, '') : name;
  return CHANNEL_KINDS.filter(
    ({ prefix }) =>
      name.startsWith(prefix) ||
      (literalStart !== name && prefix.startsWith(literalStart)),
  ).map(({ flag }) => flag);
}

/** True if `target` subscribes to keyspace notifications that `setting` does not send. */
export function isSilenced(
  target: SubscriptionTarget,
  setting: string,
): boolean {
  const flags = listNotificationFlags(target);
  if (flags.length === 0) return false;
  const hasChannel = flags.some((flag) => setting.includes(flag));
  return !hasChannel || !EVENT_CLASS_FLAG.test(setting);
}

/** Reads the parameter from the node that serves the subscriptions. Rejects if the server denies or lacks it. */
export async function fetchNotificationSetting(
  executor: CommandExecutor,
): Promise<ByteString> {
  const command = ['CONFIG', 'GET', NOTIFICATION_PARAMETER];
  const reply = await runCommand(executor.forKey(CHANNEL_ROUTING_KEY), command);
  return expectBytes(expectMap(reply).get(NOTIFICATION_PARAMETER));
}
