import type { Database, Entry } from './Database';
import type { Reply } from './replies';

export interface ServerState {
  databases: Database[];
  clients: Set<Client>;
  commandCount: number;
}

/** The state of one socket. */
export interface Client {
  server: ServerState;
  database: Database;
  channels: Set<string>;
  patterns: Set<string>;
  watches: { database: Database; key: string; entry?: Entry }[];
  /** Present between MULTI and EXEC. */
  transaction?: { commands: (() => Reply)[]; isAborted: boolean };
  sendReply: (reply: Reply) => void;
}

export interface CommandDefinition {
  /** As COMMAND reports it: the name counts, and a negative value is a minimum. */
  arity: number;
  flag?: 'readonly' | 'write';
  run: (client: Client, ...args: string[]) => Reply;
}

export type CommandTable = Record<string, CommandDefinition>;
