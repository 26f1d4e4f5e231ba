import fc from 'fast-check';
import { LIST } from '../../../src/lib/values/list/list';
import { NEIGHBOR_COUNT } from '../../../src/lib/values/list/listWindow';
import { openCollection } from '../../support/openCollection';
import { setUpServer } from '../../support/setUpServer';
import { startBusyLink } from '../../support/startBusyLink';

const server = setUpServer();
const OPTIONS = { seed: 20_261, numRuns: 150 };
const EDITED = 'edited';

/** Objects stand for true identities, which the server does not keep. */
interface Item {
  value: string;
}

const valueArbitrary = fc.constantFrom('a', 'a', 'b', 'c');
const listArbitrary = fc.array(valueArbitrary, {
  minLength: 1,
  maxLength: 40,
  size: 'max',
});
const pushArbitrary = fc.tuple(
  fc.constantFrom('LPUSH', 'RPUSH'),
  valueArbitrary,
);
const operationArbitrary = fc.oneof(
  pushArbitrary,
  fc.tuple(fc.constantFrom('LPOP', 'RPOP')),
  fc.tuple(fc.constant('LTRIM'), fc.nat(2), fc.integer({ min: 5, max: 40 })),
);

const MODEL_OPERATIONS = {
  LPUSH: (items: Item[], value: string) => [{ value }, ...items],
  RPUSH: (items: Item[], value: string) => [...items, { value }],
  LPOP: (items: Item[]) => items.slice(1),
  RPOP: (items: Item[]) => items.slice(0, -1),
  LTRIM: (items: Item[], start: number, stop: number) =>
    items.slice(start, stop + 1),
};

/**
 * Edits the element at `index`. A second client runs `earlyOperations` before
 * the save, and one of `racingOperations` before each write that the app sends.
 */
async function runEdit(values, index, earlyOperations, racingOperations) {
  const listedItems: Item[] = values.map((value) => ({ value }));
  let items = listedItems;
  const runOperation = async ([name, ...args]) => {
    items = MODEL_OPERATIONS[name](items, ...args);
    await server.run(name, 'k', ...args);
  };
  const pending = [];
  const runNextOperation = () =>
    Promise.all(pending.splice(0, 1).map(runOperation));
  const link = await startBusyLink(
    await startBusyLink(server, runNextOperation, 'EXEC'),
    runNextOperation,
    'EVAL',
  );
  await server.runAll([
    ['DEL', 'k'],
    ['RPUSH', 'k', ...values],
  ]);
  const list = await openCollection(link, LIST);

  for (const operation of earlyOperations) await runOperation(operation);
  pending.push(...racingOperations);
  await list.update(String(index), { value: EDITED }).catch(() => undefined);
  list.session.close();

  const stored = (await server.run('LRANGE', 'k', 0, -1)) as string[];
  const editedIndex = stored.indexOf(EDITED);
  return { listedItems, items, editedIndex, edited: items[editedIndex] };
}

/** The offsets at which the value or a neighbor of the edited element differs from what the user saw. */
function listDifferences({ listedItems, items, editedIndex, edited }, index) {
  const offsets = Array.from(
    { length: 2 * NEIGHBOR_COUNT + 1 },
    (_, position) => position - NEIGHBOR_COUNT,
  );
  return offsets.filter((offset) => {
    const [expected, actual] = [
      listedItems[index + offset],
      items[editedIndex + offset],
    ];
    const isOther = edited !== undefined && edited !== listedItems[index];
    return isOther && expected && actual && expected.value !== actual.value;
  });
}

test('an edit never changes an element that can be told from the tapped one', async () => {
  const operations = fc.array(operationArbitrary, { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(
      listArbitrary,
      fc.nat(),
      operations,
      operations,
      async (values, choice, early, racing) => {
        const index = choice % values.length;

        const result = await runEdit(values, index, early, racing);

        expect(listDifferences(result, index)).toEqual([]);
      },
    ),
    OPTIONS,
  );
});

test('under pushes alone, an edit changes the tapped element or none', async () => {
  const pushes = fc.array(pushArbitrary, { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(
      listArbitrary,
      fc.nat(),
      pushes,
      pushes,
      async (values, choice, early, racing) => {
        const index = choice % values.length;

        const { listedItems, edited } = await runEdit(
          values,
          index,
          early,
          racing,
        );

        expect([listedItems[index], undefined]).toContain(edited);
      },
    ),
    OPTIONS,
  );
});

test('with a steady LPUSH producer and a distinct neighbor, an edit succeeds', async () => {
  const pushes = fc.array(fc.tuple(fc.constant('LPUSH'), valueArbitrary), {
    minLength: 8,
    maxLength: 100,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(
      listArbitrary,
      fc.nat(),
      pushes,
      pushes,
      async (duplicates, choice, early, racing) => {
        const index = choice % duplicates.length;
        const values = duplicates.toSpliced(index + 1, 0, 'distinct');

        const { listedItems, edited } = await runEdit(
          values,
          index,
          early,
          racing,
        );

        expect(edited).toBe(listedItems[index]);
      },
    ),
    { ...OPTIONS, numRuns: 40 },
  );
});
