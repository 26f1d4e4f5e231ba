import { asBytes, encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { readJson } from '../../../src/lib/decoders/serialization/json';
import { runCheckAndSet } from '../../../src/lib/keys/checkAndSet';
import { runTask } from '../../../src/lib/task';
import {
  fetchJsonLevel,
  listLevelGuards,
} from '../../../src/lib/values/jsonLevel';
import {
  createJsonPathEdit,
  findJsonTarget,
} from '../../../src/lib/values/jsonPathEdit';
import { listTreeRows } from '../../../src/lib/viewer/treeRows';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpJsonServer } from '../../support/setUpServer';

const server = setUpJsonServer();
const KEY = asBytes('j');

const setDocument = (json: string) => server.run('JSON.SET', KEY, '$', json);
const getDocument = () => server.run('JSON.GET', KEY);

/** Stores `json`, and returns the target of the last row of its tree. */
async function selectLastValue(json: string) {
  await setDocument(json);
  const document = await getDocument();
  const rows = listTreeRows(runTask(readJson(document)), new Map());
  return findJsonTarget(document, rows.at(-1));
}

async function saveTarget(target, json?: string) {
  const { session } = await openTestSession(server);
  const edit = createJsonPathEdit(KEY, target, json);
  return applyWrite(session, runCheckAndSet, edit);
}

it.each(['a.b', '*', '', '0', 'a"]["b', "it's", 'dir\\', 'é\n', 'a/~b'])(
  'changes only the property named %j',
  async (name) => {
    const createJson = (value: number) =>
      encodeUtf8(`{"a":{"b":0},${JSON.stringify(name)}:${value}}`);
    const target = await selectLastValue(createJson(1));

    await saveTarget(target, '2');

    expect(await getDocument()).toBe(createJson(2));
  },
);

it('keeps the TTL', async () => {
  const target = await selectLastValue('{"a":1}');
  await server.run('EXPIRE', KEY, 600);

  await saveTarget(target, '2');

  expect(await server.run('TTL', KEY)).toBeGreaterThan(0);
});

it('writes nothing after an insertion has shifted the element', async () => {
  const target = await selectLastValue('[{"sku":"A","qty":1}]');
  await setDocument('[{"sku":"B","qty":1},{"sku":"A","qty":1}]');

  await expect(saveTarget(target, '2')).rejects.toMatchObject({
    code: 'value.pathChanged',
  });
});

it('writes past an appended element', async () => {
  const target = await selectLastValue('[{"qty":1}]');
  await setDocument('[{"qty":1},{"qty":5}]');

  await saveTarget(target, '2');

  expect(await getDocument()).toBe('[{"qty":2},{"qty":5}]');
});

it('reports the current value if another client changed the same path', async () => {
  const target = await selectLastValue('{"a":1}');
  await setDocument('{"a":7}');

  await expect(saveTarget(target, '2')).rejects.toMatchObject({
    current: { json: '7' },
  });
});

it('does not add a property over one that exists', async () => {
  const target = await selectLastValue('{"a":1}');

  await expect(
    saveTarget({ ...target, json: undefined }, '2'),
  ).rejects.toMatchObject({ current: { json: '1' } });
});

it.each([
  ['a value inside an array', '[{"a":1}]', '2.50'],
  ['a removal', '{"o":{"a":1}}', undefined],
])('reverts %s', async (_name, document, json) => {
  const { session } = await openTestSession(server);
  const edit = createJsonPathEdit(KEY, await selectLastValue(document), json);
  const replies = await applyWrite(session, runCheckAndSet, edit);

  await applyWrite(session, edit.describeChange(replies).revert.run, 'watched');

  expect(await getDocument()).toBe(document);
});

describe('browsing by path', () => {
  async function fetchLevel(path, offset = 0) {
    const { session } = await openTestSession(server);
    return fetchJsonLevel(session.main.forKey(KEY), KEY, path, offset);
  }

  it('reads the scalars of a level, and only the length of the rest', async () => {
    await setDocument(
      `{"n":9007199254740993,"o":{"a":1},"s":"${'x'.repeat(5000)}"}`,
    );

    expect((await fetchLevel([])).children).toEqual([
      { path: ['n'], type: 'integer', json: '9007199254740993' },
      { path: ['o'], type: 'object', length: 1 },
      { path: ['s'], type: 'string', length: 5000 },
    ]);
  });

  it('pages an array', async () => {
    await setDocument(JSON.stringify({ a: [...Array(102).keys()] }));

    const { children } = await fetchLevel(['a'], 100);

    expect(children.map((child) => child.json)).toEqual(['100', '101']);
  });

  it('says when a path does not exist', async () => {
    await setDocument('{}');

    await expect(fetchLevel(['a'])).rejects.toMatchObject({
      code: 'value.pathMissing',
    });
  });

  it.each([
    ['its scalars', '[{"id":1,"qty":1}]', '[{"id":2,"qty":1}]'],
    ['the length of its array', '[{"o":{}}]', '[{"o":{}},{"o":{}}]'],
  ])('identifies an element by %s', async (_name, json, shiftedJson) => {
    await setDocument(json);
    const guards = listLevelGuards(await fetchLevel([0]), 1);
    await setDocument(shiftedJson);

    await expect(
      saveTarget({ path: [0, 'new'], guards }, '2'),
    ).rejects.toMatchObject({ code: 'value.pathChanged' });
  });
});
