import { createNotConnectedError } from '../resp/RespClient';
import type { CommandExecutor, ServerNode } from './CommandExecutor';

/** The node for a command without a key: the only server, or a cluster's first primary. */
export function getFirstPrimary(executor: CommandExecutor): ServerNode {
  const [node] = executor.listPrimaries();
  if (node === undefined) throw createNotConnectedError();
  return node;
}
