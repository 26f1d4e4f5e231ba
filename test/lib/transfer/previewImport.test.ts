import { fetchKeyVersions } from '../../../src/lib/transfer/fetchKeyVersions';
import { setUpServer } from '../../support/setUpServer';
import {
  createKeyFile,
  openSession,
  previewFile,
  seedAndExport,
} from './transferActions';

const source = setUpServer();
const target = setUpServer();

describe('preview', () => {
  test('counts the keys and summarizes each difference', async () => {
    await target.runAll([
      ['MSET', 'same', 1, 'flag', 'off', 'lasting', 1, 'retyped', 1],
      ['HSET', 'limits', 'a', 1, 'b', 1, 'c', 1],
    ]);
    const file = await seedAndExport(source, [
      ['MSET', 'same', 1, 'flag', 'on', 'new', 1],
      ['SET', 'lasting', 1, 'EX', 3600],
      ['SADD', 'retyped', 1],
      ['HSET', 'limits', 'a', 1, 'b', 2],
    ]);

    const preview = await previewFile(await openSession(target), file);

    expect(preview.counts).toEqual({
      new: 1,
      different: 4,
      identical: 1,
      expired: 0,
    });
    expect(
      preview.differences.map(({ key, summary }) => [key, summary]),
    ).toEqual([
      ['flag', { kind: 'text', before: 'off', after: 'on' }],
      ['lasting', { kind: 'expiry' }],
      ['limits', { kind: 'elements', type: 'hash', count: 2 }],
      ['retyped', { kind: 'text', before: 'string', after: 'set' }],
    ]);
  });

  test('gives both versions of a key that differs', async () => {
    await target.run('HSET', 'limits', 'b', 1, 'a', 1);
    const file = await seedAndExport(source, [['HSET', 'limits', 'a', 2]]);
    const session = await openSession(target);
    const [difference] = (await previewFile(session, file)).differences;

    expect(await fetchKeyVersions(session, file, difference)).toMatchObject({
      current: { value: '{"a":"1","b":"1"}' },
      stored: { value: '{"a":"2"}' },
    });
  });

  test('leaves out a key that has expired since its export', async () => {
    const file = await createKeyFile({
      key: 'a',
      type: 'string',
      value: '',
      expiresAt: 1,
    });
    const { counts } = await previewFile(await openSession(target), file);
    expect(counts).toMatchObject({ new: 0, expired: 1 });
  });
});
