import { connect } from 'node:net';
import { createCommandParser } from '../../dev/server/createCommandParser';
import { startTcpServer } from '../../dev/server/startTcpServer';
import { asBytes } from '../../src/lib/bytes/byteString';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { encodeCommands } from '../../src/lib/resp/encodeCommands';
import { RespDecoder } from '../../src/lib/resp/RespDecoder';
import { setUpCleanup } from './transport/setUpCleanup';

const stopAfterTest = setUpCleanup();

/**
 * Starts a relay to `server` that forwards one command at a time, and awaits
 * `runOtherWrite` before each `commandName`. It stands for a client that
 * always wins the race. It stops after the test.
 */
export async function startBusyLink(
  server: Endpoint,
  runOtherWrite: () => unknown,
  commandName = 'EXEC',
): Promise<Endpoint> {
  const relay = await startTcpServer((client) => {
    const upstream = connect({ host: server.host, port: server.port });
    let onReply = () => {};
    const decoder = new RespDecoder(() => onReply());
    let lastForward = Promise.resolve();

    async function forwardCommand(command: string[]): Promise<void> {
      if (command[0] === commandName) await runOtherWrite();
      await new Promise<void>((resolve) => {
        onReply = resolve;
        upstream.write(encodeCommands([command]), 'latin1');
      });
    }

    client.on(
      'data',
      createCommandParser((command) => {
        lastForward = lastForward.then(() => forwardCommand(command));
      }),
    );
    client.on('close', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    upstream.on('data', (chunk) => {
      client.write(chunk);
      decoder.push(asBytes(chunk.toString('latin1')));
    });
  });
  return stopAfterTest(relay);
}
