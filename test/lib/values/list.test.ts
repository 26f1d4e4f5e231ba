import { encodeUtf8 } from '../../../src/lib/bytes/byteString';
import type { Command } from '../../../src/lib/resp/encodeCommands';
import { ServerError } from '../../../src/lib/resp/reply';
import { LIST } from '../../../src/lib/values/list/list';
import { listIds, openCollection } from '../../support/openCollection';
import { setUpServer } from '../../support/setUpServer';
import { startBusyLink } from '../../support/startBusyLink';

const server = setUpServer();
const readList = () => server.run('LRANGE', 'k', 0, -1) as Promise<string[]>;

async function openList(...values: string[]) {
  await server.run('RPUSH', 'k', ...values);
  return openCollection(server, LIST);
}

const createValues = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index}`);

test('a removal follows an element that a push has moved', async () => {
  const list = await openList('a', 'b', 'c');
  await server.run('LPUSH', 'k', 'x');

  await list.remove('1');

  expect(await readList()).toEqual(['x', 'a', 'c']);
});

test('a shift that puts a duplicate at the index does not redirect the edit', async () => {
  const list = await openList('a', 'a', 'b');
  await server.run('LPUSH', 'k', 'x');

  await list.update('1', { value: 'local' });

  expect(await readList()).toEqual(['x', 'a', 'local', 'b']);
});

test('an element pushed before the only one is not mistaken for its new value', async () => {
  const list = await openList('a');
  await server.run('LPUSH', 'k', 'x');

  await list.update('0', { value: 'local' });

  expect(await readList()).toEqual(['x', 'local']);
});

test('the first element of a page is identified by neighbors on the previous page', async () => {
  const tail = ['retry', 'invoice-7', 'retry'];
  const list = await openList(...createValues('job', 98), ...tail);
  const { elements } = await list.loadMore();
  await server.run('LPUSH', 'k', 'n1', 'n2');

  await list.updateElement(elements[100], { value: 'local' });

  expect((await readList()).slice(-3)).toEqual(['retry', 'invoice-7', 'local']);
});

test('the last element of a page is not mistaken for a pushed duplicate', async () => {
  const list = await openList(
    ...createValues('a', 99),
    'retry',
    ...createValues('b', 50),
  );
  await server.run('LPUSH', 'k', 'retry');

  await list.update('99', { value: 'local' });

  expect((await readList()).indexOf('local')).toBe(100);
});

test('a capped list of equal values refuses, and reports what the index holds', async () => {
  const list = await openList('ok', 'ok', 'ok', 'ok', 'ok');
  await server.run('LPUSH', 'k', 'FAILED');
  await server.run('LTRIM', 'k', 0, 4);

  await expect(list.remove('0')).rejects.toMatchObject({
    code: 'collections.listChanged',
    current: { index: 0, value: 'FAILED' },
  });
  expect(await readList()).toEqual(['FAILED', 'ok', 'ok', 'ok', 'ok']);
});

test('a popped element is not mistaken for its duplicate at the other end', async () => {
  const list = await openList('job', 'x', 'y');
  await server.run('LMOVE', 'k', 'k', 'LEFT', 'RIGHT');

  await expect(list.remove('0')).rejects.toMatchObject({
    code: 'collections.elementMissing',
  });
});

test('an element is found after 500 pushes at one end and 500 pops at the other', async () => {
  const list = await openList(...createValues('job', 1000));
  await server.run('LPUSH', 'k', ...createValues('new', 500));
  await server.run('LTRIM', 'k', 0, 999);

  await list.update('50', { value: 'local' });

  expect(await server.run('LINDEX', 'k', 550)).toBe('local');
});

describe('when a push precedes every write', () => {
  const VALUES = ['email', 'sms', 'email', 'push', 'email'];
  const readSeeded = async () =>
    (await readList()).filter((value) => value !== 'new');

  async function openBusyList(aclRules = '~* +@all') {
    await server.run('RPUSH', 'k', ...VALUES);
    const push = jest.fn();
    const link = await startBusyLink(
      await startBusyLink(server, push, 'EXEC'),
      push,
      'EVAL',
    );
    const user = await server.createUser(aclRules);
    const list = await openCollection(link, LIST, 'k', user);
    push.mockImplementation(() => server.run('LPUSH', 'k', 'new'));
    return list;
  }

  test('an edit changes the tapped duplicate', async () => {
    await (await openBusyList()).update('2', { value: 'local' });

    expect(await readSeeded()).toEqual([
      'email',
      'sms',
      'local',
      'push',
      'email',
    ]);
  });

  test('a removal takes the tapped duplicate', async () => {
    await (await openBusyList()).remove('2');

    expect(await readSeeded()).toEqual(['email', 'sms', 'push', 'email']);
  });

  test('undo puts the element back between its neighbors', async () => {
    const removal = await (await openBusyList()).remove('2');

    await removal.runUndo();

    expect(await readSeeded()).toEqual(VALUES);
  });

  test('a push needs no guard', async () => {
    await (await openBusyList()).insert({ value: 'x', listEnd: 'right' });

    expect(await readSeeded()).toEqual([...VALUES, 'x']);
  });

  test('an edit is refused if scripts are denied', async () => {
    const list = await openBusyList('~* +@all -@scripting');

    await expect(list.remove('2')).rejects.toMatchObject({
      code: 'collections.listBusy',
    });
    expect(await readSeeded()).toEqual(VALUES);
  });
});

describe('after a push', () => {
  async function openShiftedList(aclRules: string) {
    await server.run('RPUSH', 'k', 'a', 'b', 'c');
    const user = await server.createUser(aclRules);
    const list = await openCollection(server, LIST, 'k', user);
    await server.run('LPUSH', 'k', 'x');
    return list;
  }

  test.each(['-@scripting', '-@transaction'])(
    'a user with %s can remove an element',
    async (rule) => {
      await (await openShiftedList(`~* +@all ${rule}`)).remove('1');

      expect(await readList()).toEqual(['x', 'a', 'c']);
    },
  );

  test('a removal that the ACL stops halfway leaves the element', async () => {
    const list = await openShiftedList('~* +@all -lrem');

    await expect(list.remove('1')).rejects.toBeInstanceOf(ServerError);

    expect(await readList()).toEqual(['x', 'a', 'b', 'c']);
  });

  test('an undo that the ACL stops halfway leaves the neighbor', async () => {
    const removal = await (
      await openShiftedList('~* +@all -linsert')
    ).remove('1');
    await server.run('LPUSH', 'k', 'y');

    await expect(removal.runUndo()).rejects.toBeInstanceOf(ServerError);

    expect(await readList()).toEqual(['y', 'x', 'a', 'c']);
  });

  test('a user with neither is refused', async () => {
    const list = await openShiftedList('~* +@all -@scripting -@transaction');

    await expect(list.remove('1')).rejects.toMatchObject({
      code: 'collections.listUnguarded',
    });
  });
});

test('undo follows the neighbors that pushes have moved', async () => {
  const removal = await (await openList('a', 'b', 'c', 'd')).remove('2');
  await server.run('LPUSH', 'k', 'n1', 'n2');

  await removal.runUndo();

  expect(await readList()).toEqual(['n2', 'n1', 'a', 'b', 'c', 'd']);
});

test.each(['0', '1', '2'])(
  'a repeated undo of index %s restores the element once',
  async (index) => {
    const removal = await (await openList('one', 'two', 'three')).remove(index);
    await removal.runUndo();

    await expect(removal.runUndo()).rejects.toMatchObject({
      code: 'collections.elementPresent',
    });
    expect(await readList()).toEqual(['one', 'two', 'three']);
  },
);

test('the revert of a push removes that element, and not a later duplicate', async () => {
  const push = await (await openList('a', 'b')).insert({ value: 'x' });
  await server.run('RPUSH', 'k', 'c', 'x');

  await push.runUndo();

  expect(await readList()).toEqual(['a', 'b', 'c', 'x']);
});

describe('the next page', () => {
  const JOBS = createValues('job', 250);

  async function loadAfter(...command: Command) {
    const list = await openList(...JOBS);
    await server.run(...command);
    const { elements } = await list.loadMore();
    return elements.map(({ index, value }) => [index, value]);
  }

  test('skips nothing after pops', async () => {
    const rows = await loadAfter('LTRIM', 'k', 5, -1);

    expect(rows).toEqual([...JOBS.slice(5, 205).entries()]);
  });

  test('repeats nothing after pushes', async () => {
    const rows = await loadAfter('LPUSH', 'k', ...createValues('new', 300));

    expect(rows).toEqual(
      JOBS.slice(0, 200).map((value, index) => [index + 300, value]),
    );
  });

  test('replaces a page that was popped whole', async () => {
    const rows = await loadAfter('LTRIM', 'k', 120, -1);

    expect(rows).toEqual([...JOBS.slice(120).entries()]);
  });
});

test('a value that another client set is reported and kept', async () => {
  const list = await openList('a', 'b', 'c');
  await server.run('LSET', 'k', 1, 'remote');

  await expect(list.update('1', { value: 'local' })).rejects.toMatchObject({
    code: 'collections.elementChanged',
    current: { value: 'remote' },
  });
  expect(await readList()).toEqual(['a', 'remote', 'c']);
});

test('an element appended by another client is no conflict', async () => {
  const list = await openList('a', 'b');
  await server.run('RPUSH', 'k', 'c');

  await list.remove('0');

  expect(await readList()).toEqual(['b', 'c']);
});

test('removing a duplicate removes the one at the index', async () => {
  await (await openList('a', 'b', 'a')).remove('2');

  expect(await readList()).toEqual(['a', 'b']);
});

test('changing an element keeps the order', async () => {
  await (await openList('a', 'b', 'c')).update('1', { value: 'x' });

  expect(await readList()).toEqual(['a', 'x', 'c']);
});

test.each([
  ['left', ['x', 'a']],
  ['right', ['a', 'x']],
])('pushes %s', async (listEnd, expectedValues) => {
  await (await openList('a')).insert({ value: 'x', listEnd });

  expect(await readList()).toEqual(expectedValues);
});

test.each(['0', '1', '2', '3'])(
  'undo puts the element back at index %s',
  async (index) => {
    const removal = await (await openList('a', 'b', 'a', 'c')).remove(index);

    await removal.runUndo();

    expect(await readList()).toEqual(['a', 'b', 'a', 'c']);
  },
);

test('a filtered element keeps its index in the whole list', async () => {
  const values = Array.from({ length: 5000 }, (_, index) => `item-${index}`);
  const list = await openList(...values);

  const matches = await list.query('ITEM-4321');
  await list.removeElement(matches.elements[0]);

  expect(listIds(matches)).toEqual(['4321']);
  expect(await server.run('LINDEX', 'k', 4321)).toBe('item-4322');
});

test('a filter folds only ASCII case', async () => {
  await server.run('RPUSH', 'k', encodeUtf8('Привет.A'), encodeUtf8('🙂'));
  const list = await openCollection(server, LIST);

  expect(listIds(await list.query(encodeUtf8('П')))).toEqual(['0']);
  expect(listIds(await list.query('.a'))).toEqual(['0']);
});
