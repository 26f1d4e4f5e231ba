import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Text, VirtualList } from '../../../src/components/ui';
import { useBatchedRows } from '../../../src/components/ui/useBatchedRows';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createRows = (count) =>
  Array.from({ length: count }, (_, index) => index);
const runNextTask = () => act(() => jest.runOnlyPendingTimers());

async function runTasks(count) {
  for (let index = 0; index < count; index++) await runNextTask();
}

function renderBatchedRows(rowCount) {
  return renderHook(({ rows, resetKey }) => useBatchedRows(rows, 3, resetKey), {
    initialProps: { rows: createRows(rowCount), resetKey: 'first' },
  });
}

describe('useBatchedRows', () => {
  test('adds one batch per task', async () => {
    const { result } = await renderBatchedRows(100);

    await runTasks(2);

    expect(result.current).toEqual(createRows(6));
  });

  test('returns 10,000 rows within 25 tasks', async () => {
    const { result } = await renderBatchedRows(10_000);

    await runTasks(25);

    expect(result.current).toEqual(createRows(10_000));
  });

  test('keeps a filled list whole when its rows are replaced and one is added', async () => {
    const { result, rerender } = await renderBatchedRows(10);
    await runTasks(5);

    await rerender({ rows: createRows(11), resetKey: 'first' });

    expect(result.current).toHaveLength(11);
  });

  test('fills anew for another resetKey', async () => {
    const { result, rerender } = await renderBatchedRows(10);
    await runTasks(5);

    await rerender({ rows: createRows(10), resetKey: 'second' });
    await runNextTask();

    expect(result.current).toHaveLength(3);
  });
});

describe('VirtualList', () => {
  const renderList = () =>
    render(
      <VirtualList
        data={createRows(5)}
        renderItem={({ item }) => <Text>{`Row ${item}`}</Text>}
        ListEmptyComponent={<Text>Empty</Text>}
        ListFooterComponent={<Text>End</Text>}
      />,
    );

  test('does not show its empty state before the first batch', async () => {
    await renderList();

    expect(screen.queryByText('Empty')).toBeNull();
  });

  test('shows its footer only after the last row', async () => {
    await renderList();
    await runNextTask();
    expect(screen.getByText('End')).not.toBeVisible();

    await runNextTask();

    expect(screen.getByText('Row 4')).toBeOnTheScreen();
    expect(screen.getByText('End')).toBeVisible();
  });
});
