import type { Command } from '../../src/lib/resp/encodeCommands';
import { AdminClient } from './AdminClient';
import {
  type RunningServer,
  type ServerOptions,
  startServer,
} from './startServer';

/** A server of a cluster or Sentinel group, with a client of its own. */
export interface RunningNode extends RunningServer {
  client: AdminClient;
  /** For commands that answer with one string, such as INFO. */
  readText: (...command: Command) => Promise<string>;
}

export async function startNode(options: ServerOptions): Promise<RunningNode> {
  const server = await startServer({
    ...options,
    config: ['repl-diskless-sync-delay 0', ...(options.config ?? [])],
  });
  const client = new AdminClient(server);
  return {
    ...server,
    client,
    readText: async (...command) => String(await client.run(...command)),
    stop() {
      client.close();
      return server.stop();
    },
  };
}

export async function isReplicaInSync(replica: RunningNode): Promise<boolean> {
  const info = await replica.readText('INFO', 'replication');
  return info.includes('master_link_status:up');
}
