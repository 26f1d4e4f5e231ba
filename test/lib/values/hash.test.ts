import { execFileSync } from 'node:child_process';
import { findServerBinary } from '../../../dev/server/startServer';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { type RespReply, ServerError } from '../../../src/lib/resp/reply';
import { HASH } from '../../../src/lib/values/hash';
import { fetchFieldExpiries } from '../../../src/lib/values/hashFieldTtl';
import { listIds, openCollection } from '../../support/openCollection';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const openHash = () => openCollection(server, HASH);

test('editing a field leaves a binary neighbor unchanged', async () => {
  await server.run('HSET', 'k', 'f', '\xff\xfe', 'g', 'ok');
  const hash = await openHash();

  await hash.update('g', { field: 'g', value: 'new' });

  expect(listIds(hash.page)).toEqual(['f', 'g']);
  expect(await server.run('HMGET', 'k', 'f', 'g')).toEqual(['\xff\xfe', 'new']);
});

test('a value that another client changed is reported and kept', async () => {
  await server.run('HSET', 'k', 'f', 'old');
  const hash = await openHash();
  await server.run('HSET', 'k', 'f', 'remote');

  await expect(
    hash.update('f', { field: 'f', value: 'local' }),
  ).rejects.toMatchObject({
    code: 'collections.elementChanged',
    current: { value: 'remote' },
  });
  expect(await server.run('HGET', 'k', 'f')).toBe('remote');
});

test('a field that another client deleted is not recreated', async () => {
  await server.run('HSET', 'k', 'f', 'old', 'g', 'x');
  const hash = await openHash();
  await server.run('HDEL', 'k', 'f');

  await expect(
    hash.update('f', { field: 'f', value: 'local' }),
  ).rejects.toMatchObject({ code: 'collections.elementMissing' });
  expect(await server.run('HEXISTS', 'k', 'f')).toBe(0);
});

test('adding a field never overwrites one', async () => {
  await server.run('HSET', 'k', 'f', 'old');
  const hash = await openHash();

  await expect(hash.insert({ field: 'f', value: 'new' })).rejects.toMatchObject(
    {
      code: 'collections.fieldExists',
    },
  );
});

test('renaming a field never overwrites another', async () => {
  await server.run('HSET', 'k', 'f', '1', 'g', '2');
  const hash = await openHash();

  await expect(
    hash.update('f', { field: 'g', value: '1' }),
  ).rejects.toMatchObject({ code: 'collections.fieldExists' });
});

test('renaming the only field keeps the TTL of the key', async () => {
  await server.run('HSET', 'k', 'f', 'v');
  await server.run('EXPIRE', 'k', 600);
  const hash = await openHash();

  await hash.update('f', { field: 'g', value: 'v' });

  expect(await server.run('HGETALL', 'k')).toEqual(['g', 'v']);
  expect(await server.run('TTL', 'k')).toBeGreaterThan(0);
});

test('undo does not overwrite a newer field', async () => {
  await server.run('HSET', 'k', 'f', 'old', 'g', 'x');
  const removal = await (await openHash()).remove('f');
  await server.run('HSET', 'k', 'f', 'newer');

  await expect(removal.runUndo()).rejects.toMatchObject({
    conflict: { current: 'newer' },
  });
  expect(await server.run('HGET', 'k', 'f')).toBe('newer');
});

test('a filter also matches values', async () => {
  await server.run('HSET', 'k', 'status', 'FAILED', 'name', 'job');

  expect(listIds(await (await openHash()).query('failed'))).toEqual(['status']);
});

describe('on a server with HTTL and HEXPIRE, but no HPTTL', () => {
  const unsupported = new ServerError("ERR unknown command 'HPTTL'");
  const field = { id: asBytes('f'), value: asBytes('v') };
  const target = { key: asBytes('k'), scriptCommandName: undefined };
  const replies = [
    'v',
    1,
    [600],
    unsupported,
    [1_800_000_000_000],
  ] as RespReply[];
  const keepTtl = ['HEXPIRE', 'k', 600, 'FIELDS', 1, 'f'];

  test('an edit keeps the TTL', () => {
    const plan = HASH.planChange(target, { before: field, after: field });

    expect(plan.planWrites(replies)).toContainEqual(keepTtl);
  });

  test('undo restores the TTL', () => {
    const removal = HASH.planChange(target, { before: field });
    removal.planWrites(replies);

    const undo = HASH.planChange(target, {
      after: removal.getChange!().before!,
    });

    expect(undo.planWrites([0])).toContainEqual(keepTtl);
  });
});

const serverVersion = String(execFileSync(findServerBinary(), ['--version']));
const hasFieldTtl = /^(Valkey.* v=(9|\d\d)|Redis.* v=(7\.4|[89]|\d\d))/.test(
  serverVersion,
);

(hasFieldTtl ? describe : describe.skip)('with field TTLs', () => {
  const readFieldTtl = async (field: string) =>
    ((await server.run('HTTL', 'k', 'FIELDS', 1, field)) as number[])[0];

  beforeEach(async () => {
    await server.run('HSET', 'k', 'f', 'v', 'g', 'w');
    await server.run('HEXPIRE', 'k', 600, 'FIELDS', 1, 'f');
  });

  test('the listing says that fields may expire', async () => {
    expect((await openHash()).listing.mayHaveExpiries).toBe(true);
  });

  test('a hash whose fields have none needs no request for them', async () => {
    await server.run('HPERSIST', 'k', 'FIELDS', 1, 'f');

    expect((await openHash()).listing.mayHaveExpiries).toBe(false);
  });

  test('only fields with a TTL get an expiry time', async () => {
    const { source, page } = await openHash();
    const runner = source.executor.forKey(source.key);

    const expiries = await fetchFieldExpiries(
      runner,
      source.key,
      listIds(page),
    );

    expect([...expiries.keys()]).toEqual(['f']);
  });

  test('the TTL survives an edit', async () => {
    await (await openHash()).update('f', { field: 'f', value: 'new' });

    expect(await readFieldTtl('f')).toBeGreaterThan(500);
  });

  test('the TTL follows a renamed field', async () => {
    await (await openHash()).update('f', { field: 'h', value: 'v' });

    expect(await readFieldTtl('h')).toBeGreaterThan(500);
  });

  test('an edit can set a TTL', async () => {
    const hash = await openHash();

    await hash.update('g', { field: 'g', value: 'w', ttlSeconds: 900 });

    expect(await readFieldTtl('g')).toBeGreaterThan(800);
  });

  test('an edit can remove the TTL', async () => {
    const hash = await openHash();

    await hash.update('f', { field: 'f', value: 'v', ttlSeconds: null });

    expect(await readFieldTtl('f')).toBe(-1);
  });

  test('the revert of an edit restores the TTL that it removed', async () => {
    const hash = await openHash();
    const edit = await hash.update('f', {
      field: 'f',
      value: 'v',
      ttlSeconds: null,
    });

    await edit.runUndo();

    expect(await readFieldTtl('f')).toBeGreaterThan(500);
  });

  test('undo restores the TTL', async () => {
    const removal = await (await openHash()).remove('f');

    await removal.runUndo();

    expect(await readFieldTtl('f')).toBeGreaterThan(500);
  });
});
