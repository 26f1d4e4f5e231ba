import { createHash, generateKeyPairSync } from 'node:crypto';
import net from 'node:net';
import { type AuthContext, type Connection, Server, utils } from 'ssh2';
import type { SshOptions } from '../../src/lib/connection/Connector';
import { LOOPBACK_HOST } from '../../src/lib/tunnel/SocketProvider';
import { startTcpServer } from './startTcpServer';

const USERNAME = 'deploy';
const PASSWORD = 'tunnel pässword';

export interface TestSshServer {
  /** Options that connect: the right password and the server's fingerprint. */
  options: Required<Omit<SshOptions, 'privateKey'>>;
  connections: Set<Connection>;
  /** The method of each authentication request received. */
  authenticationMethods: string[];
  stop: () => Promise<void>;
}

function forwardChannels(connection: Connection): void {
  connection.on('tcpip', (accept, reject, { destIP, destPort }) => {
    if (destIP !== LOOPBACK_HOST) return reject();
    const socket = net.connect(destPort, destIP);
    socket.once('error', reject);
    connection.once('close', () => socket.destroy());
    socket.once('connect', () => {
      const channel = accept();
      socket.off('error', reject).on('error', () => channel.close());
      channel.on('close', () => socket.destroy());
      socket.pipe(channel).pipe(socket);
    });
  });
}

/** Starts an in-process SSH server that forwards to loopback and accepts one `method`. */
export async function startSshServer(
  method: 'password' | 'keyboard-interactive' = 'password',
): Promise<TestSshServer> {
  const hostKey = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  }).privateKey.export({ format: 'pem', type: 'sec1' });
  const parsedKey = utils.parseKey(hostKey);
  if (parsedKey instanceof Error) throw parsedKey;
  const digest = createHash('sha256').update(parsedKey.getPublicSSH());
  const connections = new Set<Connection>();
  const authenticationMethods: string[] = [];

  function authenticateClient(context: AuthContext): void {
    authenticationMethods.push(context.method);
    const checkPassword = (password?: string) =>
      context.username === USERNAME && password === PASSWORD
        ? context.accept()
        : context.reject([method]);
    if (context.method !== method) return context.reject([method]);
    if (context.method === 'password') return checkPassword(context.password);
    context.prompt([{ prompt: 'Password: ', echo: false }], (answers) =>
      checkPassword(answers[0]),
    );
  }

  const sshServer = new Server({ hostKeys: [hostKey] }, (connection) => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
    connection.on('error', () => connection.end());
    connection.on('authentication', authenticateClient);
    forwardChannels(connection);
  });
  const { host, port, stop } = await startTcpServer((socket) =>
    sshServer.injectSocket(socket),
  );

  return {
    options: {
      host,
      port,
      username: USERNAME,
      password: PASSWORD,
      hostKeyFingerprint: `SHA256:${digest.digest('base64').replace(/=+$/, '')}`,
    },
    connections,
    authenticationMethods,
    stop,
  };
}
