import { toFormValues } from '../../../src/lib/connectionList/connectionForm';
import { validateConnectionForm } from '../../../src/lib/connectionList/validateConnectionForm';
import { createConnection, createValues, FULL_SETTINGS } from './support';

const original = { connection: createConnection(), secrets: {} };
const SSH = {
  sshEnabled: true,
  sshHost: 'bastion',
  sshUser: 'deploy',
  sshPassword: 'secret',
};
const SENTINEL = {
  sentinelEnabled: true,
  sentinelAddresses: 'a',
  sentinelPrimaryName: 'main',
};

test.each([
  { host: ' 10.0.0.1 ', port: ' 65535 ', dbIndex: '15' },
  { host: '[::1]', port: '1', dbIndex: '0' },
  { name: '' },
  { sshEnabled: false, sshPort: 'x' },
  SSH,
  { ...SENTINEL, host: '', sentinelAddresses: 'a:1,\r\n\r\n[::1]:2; b\n' },
])('accepts %j', (changes) => {
  expect(validateConnectionForm(createValues(changes), [], original)).toEqual(
    {},
  );
});

test.each([
  [{ host: '  ' }, 'host', 'hostRequired'],
  [{ host: 'two words' }, 'host', 'invalidHost'],
  [{ host: 'user:secret@host' }, 'host', 'invalidHost'],
  [{ host: 'redis://host/99' }, 'host', 'urlDatabase'],
  [{ port: '0' }, 'port', 'invalidPort'],
  [{ port: '65536' }, 'port', 'invalidPort'],
  [{ port: '1e3' }, 'port', 'invalidPort'],
  [{ port: '' }, 'port', 'invalidPort'],
  [{ dbIndex: '16' }, 'dbIndex', 'invalidDbIndex'],
  [{ dbIndex: '-1' }, 'dbIndex', 'invalidDbIndex'],
  [{ dbIndex: '1.5' }, 'dbIndex', 'invalidDbIndex'],
  [{ tls: true, tlsServerName: 'a:1' }, 'tlsServerName', 'invalidHost'],
  [
    { tls: true, tlsClientCertificate: 'x' },
    'tlsClientKey',
    'clientKeyRequired',
  ],
  [
    { tls: true, tlsClientKey: 'x' },
    'tlsClientCertificate',
    'clientCertificateRequired',
  ],
  [{ ...SSH, sshHost: '' }, 'sshHost', 'hostRequired'],
  [{ ...SSH, sshPort: '' }, 'sshPort', 'invalidPort'],
  [{ ...SSH, sshUser: ' ' }, 'sshUser', 'sshUserRequired'],
  [{ ...SSH, sshPassword: '' }, 'sshPassword', 'sshPasswordRequired'],
  [{ ...SSH, sshAuth: 'key' }, 'sshPrivateKey', 'sshKeyRequired'],
  [
    { ...SENTINEL, sentinelAddresses: '\n' },
    'sentinelAddresses',
    'sentinelRequired',
  ],
  [
    { ...SENTINEL, sentinelAddresses: 'a\nb:0' },
    'sentinelAddresses',
    'invalidSentinel',
  ],
  [
    { ...SENTINEL, sentinelPrimaryName: '' },
    'sentinelPrimaryName',
    'primaryNameRequired',
  ],
] as const)('refuses %j at %s with %s', (changes, field, errorName) => {
  expect(validateConnectionForm(createValues(changes), [], original)).toEqual({
    [field]: expect.objectContaining({ code: `connections.${errorName}` }),
  });
});

test('refuses a name that its group has, whatever the case or spaces', () => {
  const values = createValues({ name: ' CACHE', group: 'Staging ' });

  const errors = validateConnectionForm(values, [createConnection()], original);

  expect(errors.name?.code).toBe('connections.nameTaken');
});

test('accepts a name that only another group has', () => {
  const values = createValues({ group: 'production' });

  expect(
    validateConnectionForm(values, [createConnection()], original),
  ).toEqual({});
});

test('accepts an imported connection that still lacks its keys', () => {
  const imported = { connection: createConnection(FULL_SETTINGS), secrets: {} };
  const values = { ...toFormValues(imported), group: 'other' };

  expect(validateConnectionForm(values, [], imported)).toEqual({});
});
