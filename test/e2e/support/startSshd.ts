import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  appendFileSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import net from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { findExecutable } from '../../../dev/findExecutable';
import { ServerProcess } from '../../../dev/server/ServerProcess';
import type { SshOptions } from '../../../src/lib/connection/Connector';
import { LOOPBACK_HOST } from '../../../src/lib/tunnel/SocketProvider';

export interface Sshd {
  /** Everything but a credential. */
  options: SshOptions;
  /** Runs ssh-keygen with `args`, authorizes the key and returns its private file. */
  createAuthorizedKey: (args: string[], passphrase?: string) => string;
  stop: () => Promise<void>;
}

function runSshKeygen(...args: string[]): string {
  return execFileSync('ssh-keygen', args, { encoding: 'utf8' });
}

async function findFreePort(): Promise<number> {
  const server = net.createServer();
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts OpenSSH on loopback. It accepts generated keys only, and only forwards to loopback. */
export async function startSshd(
  hostKeyType = 'ed25519',
  extraSettings: Record<string, string> = {},
): Promise<Sshd> {
  const directory = mkdtempSync(path.join(tmpdir(), 'keyloupe-sshd-'));
  const hostKeyPath = path.join(directory, 'host_key');
  const authorizedKeysPath = path.join(directory, 'authorized_keys');
  const { username, uid } = userInfo();
  const port = await findFreePort();
  runSshKeygen('-t', hostKeyType, '-N', '', '-f', hostKeyPath);
  // As root, sshd needs its privilege separation directory, which its service would create.
  if (uid === 0) mkdirSync('/run/sshd', { recursive: true });

  const settings = {
    ListenAddress: `${LOOPBACK_HOST}:${port}`,
    HostKey: hostKeyPath,
    AuthorizedKeysFile: authorizedKeysPath,
    AuthenticationMethods: 'publickey',
    PermitOpen: `${LOOPBACK_HOST}:*`,
    MaxSessions: 0,
    PidFile: 'none',
    StrictModes: 'no',
    ...extraSettings,
  };
  const settingArgs = Object.entries(settings).map(
    ([name, value]) => `-o${name}=${value}`,
  );
  const sshd = await ServerProcess.start(
    findExecutable('sshd') ?? '/usr/sbin/sshd',
    ['-D', '-e', '-f', '/dev/null', ...settingArgs],
    /Server listening/,
  );

  let keyCount = 0;
  return {
    options: {
      host: LOOPBACK_HOST,
      port,
      username,
      hostKeyFingerprint: runSshKeygen('-l', '-f', hostKeyPath).split(' ')[1],
    },
    createAuthorizedKey(args, passphrase = '') {
      const keyPath = path.join(directory, `key_${keyCount++}`);
      runSshKeygen(...args, '-N', passphrase, '-f', keyPath);
      appendFileSync(authorizedKeysPath, readFileSync(`${keyPath}.pub`));
      return readFileSync(keyPath, 'utf8');
    },
    async stop() {
      await sshd.kill();
      rmSync(directory, { recursive: true });
    },
  };
}
