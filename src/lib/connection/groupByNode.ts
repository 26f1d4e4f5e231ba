import type { ByteString } from '../bytes/byteString';
import { groupBy } from '../groupBy';
import type { CommandExecutor, ServerNode } from './CommandExecutor';
import { formatEndpoint } from './Connector';

export interface NodeGroup<Item> {
  node: ServerNode;
  items: Item[];
}

/** Groups `items` by the primary that holds the key of each. */
export function groupByNode<Item>(
  executor: CommandExecutor,
  items: readonly Item[],
  getKey: (item: Item) => ByteString,
): NodeGroup<Item>[] {
  const locateItem = (item: Item) => executor.locateKey(getKey(item));
  const groups = groupBy(items, (item) => formatEndpoint(locateItem(item)));
  return [...groups.values()].map((group) => ({
    node: executor.forNode(locateItem(group[0])),
    items: group,
  }));
}
