import { createCommandParser } from '../server/createCommandParser';
import { startTcpServer, type TcpServer } from '../server/startTcpServer';
import type { Client, ServerState } from './Client';
import { Database } from './Database';
import { executeCommand } from './executeCommand';
import { encodeReply } from './replies';

const DATABASE_COUNT = 16;

/** Starts an in-process RESP2 server that holds strings and JSON documents. */
export function startFakeServer(): Promise<TcpServer> {
  const defaultDatabase = new Database();
  const otherDatabases = Array.from(
    { length: DATABASE_COUNT - 1 },
    () => new Database(),
  );
  const server: ServerState = {
    databases: [defaultDatabase, ...otherDatabases],
    clients: new Set(),
    commandCount: 0,
  };

  return startTcpServer((socket) => {
    const client: Client = {
      server,
      database: defaultDatabase,
      channels: new Set(),
      patterns: new Set(),
      watches: [],
      sendReply: (reply) => socket.write(encodeReply(reply), 'latin1'),
    };
    const parseChunk = createCommandParser((command) =>
      client.sendReply(executeCommand(client, command)),
    );
    server.clients.add(client);
    socket.on('close', () => server.clients.delete(client));
    socket.on('data', (chunk: Buffer) => {
      socket.cork();
      try {
        parseChunk(chunk);
      } catch {
        socket.end('-ERR Protocol error\r\n');
      }
      socket.uncork();
    });
  });
}
