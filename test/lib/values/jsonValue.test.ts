import { asBytes } from '../../../src/lib/bytes/byteString';
import { runCheckAndSet } from '../../../src/lib/keys/checkAndSet';
import { fetchKeySnapshot } from '../../../src/lib/keys/keySnapshot';
import { createKeySource } from '../../../src/lib/keys/ValueReader';
import { JSON_TYPE } from '../../../src/lib/keys/keyType';
import { createJsonEdit, JSON_READER } from '../../../src/lib/values/jsonValue';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpJsonServer } from '../../support/setUpServer';

const server = setUpJsonServer();
const KEY = asBytes('j');

beforeEach(() => server.run('JSON.SET', KEY, '$', '{"a":1}'));

async function openDocument(sizeHint?: number) {
  const { session, recorder } = await openTestSession(server);
  recorder.reset();
  const { value } = await fetchKeySnapshot(
    createKeySource(session, KEY),
    JSON_TYPE,
    JSON_READER,
    sizeHint,
  );
  const saveJson = (json: string) =>
    applyWrite(
      session,
      runCheckAndSet,
      createJsonEdit(KEY, value!, asBytes(json)),
    );
  return { saveJson, recorder, value };
}

it('opens a document that the list knows to be small in one round trip', async () => {
  const { recorder } = await openDocument(100);

  expect(recorder.roundTripCount).toBe(1);
});

it('reads a small document that is not listed', async () => {
  const { value } = await openDocument();

  expect(value.bytes).toBe('{"a":1}');
});

it.each([undefined, 2_000_000])(
  'gives only the size of a large document, with the hint %s',
  async (sizeHint) => {
    await server.run('JSON.SET', KEY, '$', `["${'x'.repeat(2_000_000)}"]`);

    const { value, recorder } = await openDocument(sizeHint);

    expect(recorder.commandNames).not.toContain('JSON.GET');
    expect(value.totalByteCount).toBeGreaterThan(2_000_000);
  },
);

it('neither reads nor replaces a document that grew large during the edit', async () => {
  const { saveJson, recorder } = await openDocument();
  await server.run('JSON.SET', KEY, '$', `["${'x'.repeat(2_000_000)}"]`);
  recorder.reset();

  await expect(saveJson('{"a":2}')).rejects.toMatchObject({
    code: 'value.documentGrew',
  });
  expect(recorder.commandNames).toEqual(['MEMORY']);
});

it('saves a document in two round trips after the one for its size', async () => {
  const { saveJson, recorder } = await openDocument();
  recorder.reset();

  await saveJson('{"a":2}');

  expect(recorder.roundTripCount).toBe(3);
});

it('keeps a TTL that was set after the document was opened', async () => {
  const { saveJson } = await openDocument();
  await server.run('EXPIRE', KEY, 600);

  await saveJson('{"a":2}');

  const ttlSeconds = await server.run('TTL', KEY);
  expect(ttlSeconds).toBeGreaterThan(0);
  expect(ttlSeconds).toBeLessThanOrEqual(600);
});

it('gives no TTL to a document without one', async () => {
  const { saveJson } = await openDocument();

  await saveJson('{"a":2}');

  expect(await server.run('TTL', KEY)).toBe(-1);
});

it('reports the current document when another client changed it', async () => {
  const { saveJson } = await openDocument();
  await server.run('JSON.SET', KEY, '$', '{"a":3}');

  await expect(saveJson('{"a":2}')).rejects.toMatchObject({
    current: { bytes: '{"a":3}' },
  });
  expect(await server.run('JSON.GET', KEY)).toBe('{"a":3}');
});
