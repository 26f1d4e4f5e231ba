import { asBytes, encodeUtf8 } from '../../../src/lib/bytes/byteString';
import type { Session } from '../../../src/lib/connection/Session';
import { runCheckAndSet } from '../../../src/lib/keys/checkAndSet';
import { fetchKeySnapshot } from '../../../src/lib/keys/keySnapshot';
import { createKeySource } from '../../../src/lib/keys/ValueReader';
import {
  createCompleteValue,
  isEditableValue,
} from '../../../src/lib/values/DocumentValue';
import { PREVIEW_BYTE_COUNT } from '../../../src/lib/values/stringLimits';
import {
  createStringEdit,
  STRING_READER,
} from '../../../src/lib/values/stringValue';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const KEY = asBytes('k');

async function readValue(session: Session) {
  const snapshot = await fetchKeySnapshot(
    createKeySource(session, KEY),
    'string',
    STRING_READER,
  );
  return snapshot.value!;
}

async function openString() {
  const { session, recorder } = await openTestSession(server);
  recorder.reset();
  const value = await readValue(session);
  const saveString = (bytes: string) =>
    applyWrite(
      session,
      runCheckAndSet,
      createStringEdit(KEY, value, asBytes(bytes)),
    );
  return { value, saveString, recorder };
}

it('opens a string in one round trip', async () => {
  await server.run('SET', KEY, 'a');

  const { recorder } = await openString();

  expect(recorder.roundTripCount).toBe(1);
});

it('saves a string in two round trips', async () => {
  await server.run('SET', KEY, 'a');
  const { saveString, recorder } = await openString();
  recorder.reset();

  await saveString('b');

  expect(recorder.roundTripCount).toBe(2);
});

it('keeps the TTL when a string is saved', async () => {
  await server.run('SET', KEY, 'a', 'EX', 600);
  const { saveString } = await openString();

  await saveString('b');

  const ttlSeconds = await server.run('TTL', KEY);
  expect(ttlSeconds).toBeGreaterThan(0);
  expect(ttlSeconds).toBeLessThanOrEqual(600);
});

it('reports the current value when another client changed it', async () => {
  await server.run('SET', KEY, 'a');
  const { saveString } = await openString();
  await server.run('SET', KEY, 'remote');

  await expect(saveString('local')).rejects.toMatchObject({
    current: { bytes: 'remote' },
  });
  expect(await server.run('GET', KEY)).toBe('remote');
});

it('does not recreate an empty string that was deleted', async () => {
  await server.run('SET', KEY, '');
  const { saveString } = await openString();
  await server.run('DEL', KEY);

  await expect(saveString('b')).rejects.toMatchObject({
    code: 'connection.keyMissing',
  });
  expect(await server.run('EXISTS', KEY)).toBe(0);
});

it.each([
  ['new', true],
  ['old', false],
  ['remote', undefined],
])(
  'after a lost reply, the stored value %s settles the save as applied: %s',
  async (storedValue, expected) => {
    await server.run('SET', KEY, storedValue);
    const { session } = await openTestSession(server);
    const base = createCompleteValue(asBytes('old'));
    const { verify } = createStringEdit(
      KEY,
      base,
      asBytes('new'),
    ).describeChange();

    expect(await verify(session.main)).toBe(expected);
  },
);

it('reads only the start of a large string', async () => {
  await server.run('SETRANGE', KEY, 5_000_000, 'x');

  const { value } = await openString();

  expect([value.bytes.length, value.totalByteCount]).toEqual([
    PREVIEW_BYTE_COUNT,
    5_000_001,
  ]);
  expect(isEditableValue(value)).toBe(false);
});

it('ends the start of a large string on a whole character', async () => {
  await server.run('SET', KEY, encodeUtf8('東'.repeat(400_000)));

  const { value } = await openString();

  expect(value.bytes.length % 3).toBe(0);
});
