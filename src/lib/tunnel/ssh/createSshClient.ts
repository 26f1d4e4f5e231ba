import { createHash } from 'crypto';
import type { ClientErrorExtensions, ConnectConfig, KexAlgorithm } from 'ssh2';
import Client from 'ssh2/lib/client.js';
import type { SshOptions } from '../../connection/Connector';
import { AppError } from '../../errors';
import type { CreateSshClient } from '../SshClient';
import { createEndpointError } from '../transportErrors';
import { createDuplex } from './createDuplex';
import { openChannel } from './openChannel';

const KEEPALIVE_INTERVAL_MS = 15_000;

/** No group exchange: ssh2 refuses the generators of OpenSSH's moduli. */
export const KEY_EXCHANGES: KexAlgorithm[] = [
  'curve25519-sha256',
  'curve25519-sha256@libssh.org',
  'ecdh-sha2-nistp256',
  'ecdh-sha2-nistp384',
  'ecdh-sha2-nistp521',
  'diffie-hellman-group14-sha256',
  'diffie-hellman-group16-sha512',
  'diffie-hellman-group18-sha512',
];

/** Returns an error unless `hostKey` is the trusted key. */
function checkHostKey(hostKey: Buffer, options: SshOptions) {
  const digest = createHash('sha256').update(hostKey).digest('base64');
  const fingerprint = `SHA256:${digest.replace(/=+$/, '')}`;
  if (fingerprint === options.hostKeyFingerprint) return undefined;
  return new AppError(
    options.hostKeyFingerprint
      ? 'transport.changedHostKey'
      : 'transport.unknownHostKey',
    `Host key ${fingerprint} is not the trusted hostKeyFingerprint`,
    { params: { fingerprint } },
  );
}

/** Sends the password once. A later prompt asks for something else, such as a one-time code. */
function answerPrompts(client: Client, password = ''): void {
  const answers = [password];
  client.on(
    'keyboard-interactive',
    (_name, _text, _language, prompts, finish) =>
      finish(prompts.map(({ echo }) => (echo ? '' : (answers.pop() ?? '')))),
  );
}

export const createSshClient: CreateSshClient = (socket, options, onClose) => {
  const duplex = createDuplex(socket);
  const client = new Client();
  let isAuthenticated = false;
  let isClosed = false;
  let hostKeyError: AppError | undefined;

  function describeFailure(error?: Error & ClientErrorExtensions) {
    if (hostKeyError || isAuthenticated) return hostKeyError ?? error;
    return createEndpointError(
      error?.level === 'client-authentication'
        ? 'transport.sshAuthenticationFailed'
        : 'transport.sshHandshakeFailed',
      options,
      error?.message,
    );
  }

  client.on('error', (error) => onClose(describeFailure(error)));
  client.on('end', () => onClose(describeFailure()));
  client.on('change password', (prompt) =>
    onClose(
      createEndpointError('transport.sshAuthenticationFailed', options, prompt),
    ),
  );
  answerPrompts(client, options.password);

  const config: ConnectConfig = {
    sock: duplex,
    username: options.username,
    password: options.password,
    privateKey: options.privateKey,
    algorithms: { kex: [...KEY_EXCHANGES] },
    tryKeyboard: options.password !== undefined,
    // The caller owns the timeout.
    readyTimeout: 0,
    keepaliveInterval: KEEPALIVE_INTERVAL_MS,
    // Must stay synchronous: ssh2 takes a returned Promise as acceptance.
    hostVerifier: (hostKey: Buffer) => {
      hostKeyError = checkHostKey(hostKey, options);
      return hostKeyError === undefined;
    },
  };
  socket
    .connect()
    .then(() => client.connect(config))
    .catch(onClose);

  return {
    ready: new Promise((resolve) =>
      client.on('ready', () => {
        isAuthenticated = true;
        resolve();
      }),
    ),
    openChannel(endpoint, events) {
      const channel = openChannel(client, endpoint, events);
      return {
        ...channel,
        close() {
          // ssh2 throws if a channel is closed after its connection.
          if (!isClosed) channel.close();
        },
      };
    },
    close() {
      isClosed = true;
      duplex.destroy();
      socket.close();
    },
  };
};
