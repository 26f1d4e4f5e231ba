import { createNodeConnector } from '../../../dev/transport/createNodeConnector';
import { asBytes } from '../../../src/lib/bytes/byteString';
import type {
  ConnectorOptions,
  Endpoint,
} from '../../../src/lib/connection/Connector';
import type {
  RespTransport,
  TransportStage,
} from '../../../src/lib/resp/RespTransport';

export const PONG = '+PONG\r\n';
export const EVERY_BYTE = String.fromCharCode(
  ...Array.from({ length: 256 }, (_, byte) => byte),
);

/** Sends `request` and resolves with the first `replyLength` bytes that arrive. */
function sendRequest(
  transport: RespTransport,
  request: string,
  replyLength: number,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let reply = '';
    transport.onData((chunk) => {
      reply += chunk;
      if (reply.length >= replyLength) resolve(reply);
    });
    transport.onClose((error) => reject(error ?? new Error('Closed by peer')));
    transport.send(asBytes(request));
  });
}

export function sendPing(transport: RespTransport): Promise<string> {
  return sendRequest(transport, 'PING\r\n', PONG.length);
}

/** Resolves with the payload of the server's reply to ECHO. */
export async function sendEcho(transport: RespTransport, payload: string) {
  const header = `$${payload.length}\r\n`;
  const bulk = `${header}${payload}\r\n`;
  const request = `*2\r\n$4\r\nECHO\r\n${bulk}`;
  const reply = await sendRequest(transport, request, bulk.length);
  return reply.slice(header.length, -2);
}

export function waitForClose(transport: RespTransport) {
  return new Promise<Error | undefined>((resolve) =>
    transport.onClose(resolve),
  );
}

/** Connects, sends PING and closes. */
export async function pingServer(
  { host, port }: Endpoint,
  options: ConnectorOptions,
  onStage?: (stage: TransportStage) => void,
): Promise<string> {
  const connector = createNodeConnector(options);
  try {
    const transport = connector.createTransport({ host, port });
    await transport.connect(onStage);
    return await sendPing(transport);
  } finally {
    connector.close();
  }
}
