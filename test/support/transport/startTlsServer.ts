import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  type RunningServer,
  startServer,
} from '../../../dev/server/startServer';
import type { TestCertificate } from './createCertificate';

/** Starts a real TLS-only server. With `clientCa`, it requires a client certificate. */
export async function startTlsServer(
  identity: TestCertificate,
  clientCa?: TestCertificate,
): Promise<RunningServer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'keyloupe-tls-'));
  const files = {
    'tls-cert-file': identity.certificate,
    'tls-key-file': identity.privateKey,
    'tls-ca-cert-file': (clientCa ?? identity).certificate,
  };
  const config = [`tls-auth-clients ${clientCa ? 'yes' : 'no'}`];
  try {
    for (const [directive, pem] of Object.entries(files)) {
      await writeFile(path.join(directory, directive), pem);
      config.push(`${directive} "${path.join(directory, directive)}"`);
    }
    return await startServer({
      config,
      args: (port) => ['--port', '0', '--tls-port', String(port)],
    });
  } finally {
    // The server reads the files once, as it starts.
    await rm(directory, { recursive: true });
  }
}
