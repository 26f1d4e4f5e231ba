import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { LOOPBACK_HOST } from '../../src/lib/tunnel/SocketProvider';

export interface TcpServer extends Endpoint {
  dropSockets: () => void;
  stop: () => Promise<void>;
}

/** Listens on a free loopback port. */
export async function startTcpServer(
  onSocket: (socket: Socket) => void,
): Promise<TcpServer> {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    onSocket(socket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const dropSockets = () => sockets.forEach((socket) => socket.destroy());

  return {
    host: LOOPBACK_HOST,
    port: (server.address() as AddressInfo).port,
    dropSockets,
    async stop() {
      dropSockets();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
