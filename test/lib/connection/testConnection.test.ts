import { createNodeConnector } from '../../../dev/transport/createNodeConnector';
import { startServer } from '../../../dev/server/startServer';
import { testConnection } from '../../../src/lib/connection/testConnection';
import { createCertificate } from '../../support/transport/createCertificate';
import { setUpCleanup } from '../../support/transport/setUpCleanup';
import { startTlsServer } from '../../support/transport/startTlsServer';
import { createConnection } from '../connectionList/support';

const cleanUp = setUpCleanup();

function runTest({ host, port }, fields, secrets = {}) {
  const connection = createConnection({ host, port, ...fields });
  return testConnection({
    connection,
    secrets,
    createConnector: createNodeConnector,
  });
}

test('a database that the server lacks fails the database stage', async () => {
  const server = cleanUp(await startServer({ config: ['databases 2'] }));

  expect(await runTest(server, { dbIndex: 5 })).toMatchObject({
    failedStage: 'database',
    error: { detail: 'ERR DB index is out of range' },
  });
});

test.each([{}, { secretRef: 'password' }])(
  'a rejected client certificate fails the TLS stage, with the secrets %j',
  async (secrets) => {
    const ca = createCertificate({ name: 'CA', isCa: true });
    const identity = createCertificate({ name: '127.0.0.1', issuer: ca });
    const untrusted = createCertificate({ name: 'app' });
    const server = cleanUp(await startTlsServer(identity, ca));

    const result = await runTest(
      server,
      {
        tls: true,
        tlsCa: ca.certificate,
        tlsClientCertificate: untrusted.certificate,
      },
      { ...secrets, tlsClientKeyRef: untrusted.privateKey },
    );

    expect(result).toEqual({
      isSuccess: false,
      failedStage: 'tls',
      error: { code: 'connections.clientCertificateRejected' },
    });
  },
);
