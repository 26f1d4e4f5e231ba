import {
  mergeChanges,
  requiresReconnect,
} from '../../../src/lib/connectionList/connectionChanges';
import { createConnection, FULL_SETTINGS } from './support';

const original = createConnection(FULL_SETTINGS);

test('an edit keeps a host key that was trusted meanwhile', () => {
  const saved = { ...original, sshHostKeyFingerprint: 'SHA256:new' };

  const merged = mergeChanges(saved, original, { ...original, name: 'B' });

  expect(merged).toEqual({ ...saved, name: 'B' });
});

test('a host key that was trusted meanwhile does not pass to another SSH host', () => {
  const untrusted = { ...original, sshHostKeyFingerprint: undefined };

  const merged = mergeChanges(original, untrusted, {
    ...untrusted,
    sshHost: 'other',
  });

  expect(merged.sshHostKeyFingerprint).toBeUndefined();
});

test.each([{ port: 1 }, { tlsVerify: true }, { username: undefined }])(
  'the change %j requires a reconnect',
  (changes) => {
    expect(requiresReconnect(original, { ...original, ...changes }, {})).toBe(
      true,
    );
  },
);

test('a changed secret requires a reconnect', () => {
  expect(requiresReconnect(original, original, { secretRef: 'new' })).toBe(
    true,
  );
});
