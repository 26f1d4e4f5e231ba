import {
  applyFormValues,
  getSecretChanges,
} from '../../../src/lib/connectionList/applyFormValues';
import {
  type ConnectionFormValues,
  splitSshHost,
  toFormValues,
} from '../../../src/lib/connectionList/connectionForm';
import { createConnection, createValues, FULL_SETTINGS } from './support';

const original = {
  connection: createConnection(FULL_SETTINGS),
  secrets: {
    secretRef: 'password',
    tlsClientKeyRef: 'client key',
    sshSecretRef: 'ssh key',
    sentinelSecretRef: 'sentinel password',
  },
};

function editOriginal(changes: Partial<ConnectionFormValues>) {
  return applyFormValues(original, { ...toFormValues(original), ...changes });
}

test('an untouched form changes nothing', () => {
  expect(editOriginal({})).toEqual(original);
});

test('trims settings and keeps the spaces of a password', () => {
  const draft = editOriginal({ name: ' A ', username: 'b ', password: ' c ' });

  expect(draft).toMatchObject({
    connection: { name: 'A', username: 'b' },
    secrets: { secretRef: ' c ' },
  });
});

test('names an unnamed connection after its host', () => {
  const draft = editOriginal({ name: '', sentinelEnabled: false, host: ' h ' });

  expect(draft.connection.name).toBe('h');
});

test('a section that is turned off keeps its saved settings, not its hidden edits', () => {
  const draft = editOriginal({ tls: false, tlsCa: 'a pasted private key' });

  expect(draft.connection).toEqual({ ...original.connection, tls: false });
});

test.each([{ sshHost: 'other.example' }, { sshPort: '22' }])(
  'forgets the trusted host key after the change %j',
  (changes) => {
    expect(
      editOriginal(changes).connection.sshHostKeyFingerprint,
    ).toBeUndefined();
  },
);

test('keeps the trusted host key when only the SSH user changes', () => {
  const { connection } = editOriginal({ sshUser: 'root' });

  expect(connection.sshHostKeyFingerprint).toBe('SHA256:trusted');
});

test('lists only the secrets that were replaced or cleared', () => {
  const draft = editOriginal({ password: 'new', sentinelPassword: '' });

  expect(getSecretChanges(original, draft)).toEqual({
    secretRef: 'new',
    sentinelSecretRef: '',
  });
});

test('leaves an unreadable password alone while its field is blank', () => {
  const unread = { ...original, secrets: {} };

  const draft = applyFormValues(unread, toFormValues(unread));

  expect(getSecretChanges(unread, draft)).toEqual({});
});

test.each([
  ['bastion:2222', { sshHost: 'bastion', sshPort: '2222' }],
  [
    ' root@[fd00::1]:22 ',
    { sshUser: 'root', sshHost: 'fd00::1', sshPort: '22' },
  ],
  ['bastion:0', {}],
])('splits the SSH host %j', (sshHost, expected) => {
  expect(splitSshHost(createValues({ sshHost }))).toEqual(expected);
});

test('forgets the path of a file once its content is supplied', () => {
  const missingFiles = { tlsCa: 'ca.crt', sshPrivateKey: 'id_rsa' };

  const { connection } = editOriginal({ missingFiles, sshPrivateKey: '' });

  expect(connection.missingFiles).toEqual({ sshPrivateKey: 'id_rsa' });
});
