import type { Endpoint } from '../../src/lib/connection/Connector';
import type { Command } from '../../src/lib/resp/encodeCommands';
import {
  expectValue,
  type RespReply,
  StatusReply,
} from '../../src/lib/resp/reply';
import { RespClient } from '../../src/lib/resp/RespClient';
import { createNodeConnector } from '../transport/createNodeConnector';

export type PlainReply = string | number | bigint | null | PlainReply[];

/** Commands per pipeline, which bounds the memory of a large seed. */
const BATCH_SIZE = 10_000;

function toPlainReply(reply: RespReply | undefined): PlainReply {
  const value = expectValue(reply);
  if (value instanceof StatusReply) return value.bytes;
  return Array.isArray(value) ? value.map(toPlainReply) : value;
}

async function connectClient(endpoint: Endpoint): Promise<RespClient> {
  const transport = createNodeConnector({}).createTransport(endpoint);
  const client = new RespClient(transport);
  await transport.connect();
  return client;
}

/**
 * A client beside the app's, to arrange and inspect a server. It connects on
 * first use and after a drop. Strings hold one byte per character.
 */
export class AdminClient {
  private client?: RespClient;

  constructor(private readonly endpoint: Endpoint) {}

  /** Returns simple strings as strings, and rejects with an error reply. */
  async run(...command: Command): Promise<PlainReply> {
    const [reply = null] = await this.runAll([command]);
    return reply;
  }

  async runAll(commands: readonly Command[]): Promise<PlainReply[]> {
    const client = await this.getClient();
    const replies: PlainReply[] = [];
    for (let start = 0; start < commands.length; start += BATCH_SIZE) {
      const batch = commands.slice(start, start + BATCH_SIZE);
      replies.push(...(await client.runBatch(batch)).map(toPlainReply));
    }
    return replies;
  }

  /** Runs `createCommand(index)` for each index below `count`. */
  async seedKeys(
    count: number,
    createCommand: (index: number) => Command,
  ): Promise<void> {
    await this.runAll(
      Array.from({ length: count }, (_, index) => createCommand(index)),
    );
  }

  /** Creates or replaces an ACL user with `rules`, such as `~* +@read`. */
  async createUser(rules: string, username = 'limited') {
    const password = `${username}-password`;
    const ruleList = ['reset', 'on', `>${password}`, ...rules.split(' ')];
    await this.run('ACL', 'SETUSER', username, ...ruleList);
    return { username, password };
  }

  close(): void {
    this.client?.close();
  }

  private async getClient(): Promise<RespClient> {
    if (this.client?.isClosed === false) return this.client;
    const client = await connectClient(this.endpoint);
    // A concurrent call may have connected first.
    if (this.client && !this.client.isClosed) client.close();
    else this.client = client;
    return this.client;
  }
}
