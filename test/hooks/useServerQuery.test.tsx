import { act, waitFor } from '@testing-library/react-native';
import { useServerQuery } from '../../src/hooks/useServerQuery';
import { asBytes } from '../../src/lib/bytes/byteString';
import { AppError } from '../../src/lib/errors';
import { defineQuery } from '../../src/store/queries/defineQuery';
import { renderHookInSession } from '../support/renderHookInSession';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

/** The reads of `testQuery`, which the test settles by index. */
let calls: {
  resolve: (data: string) => void;
  reject: (error: Error) => void;
}[];

const testQuery = defineQuery('test', {
  fetch: () =>
    new Promise((resolve, reject) => calls.push({ resolve, reject })),
  dependsOn: (key: string) => [asBytes(key)],
});

async function renderLoadedQuery() {
  calls = [];
  const view = await renderHookInSession(
    server,
    (key: string) => useServerQuery(testQuery, key),
    { props: 'a' },
  );
  await act(async () => calls[0].resolve('first'));
  const announceWrite = (key: string) =>
    act(async () =>
      view.session.keyChanges.emit({ kind: 'written', keys: [asBytes(key)] }),
    );
  return { ...view, announceWrite };
}

test('a failed reload keeps the data and reports the error', async () => {
  const { result } = await renderLoadedQuery();
  await act(async () => void result.current.reload());
  await act(async () => calls[1].reject(new Error('timeout')));
  expect(result.current).toMatchObject({
    data: 'first',
    error: { detail: 'timeout' },
    isRefreshing: false,
  });
});

test('a read that is pending when a write completes is repeated', async () => {
  const { result, announceWrite } = await renderLoadedQuery();
  await act(async () => void result.current.reload());
  await announceWrite('a');
  await act(async () => calls[1].resolve('stale'));
  await act(async () => calls[2].resolve('latest'));
  expect(result.current.data).toBe('latest');
});

test.each([
  ['refresh', 0],
  ['reload', 1],
])(
  'after a read dropped the socket, %s repeats it %i times',
  async (method, expectedCount) => {
    const { result } = await renderLoadedQuery();
    await act(async () => void result.current.reload());
    await act(async () =>
      calls[1].reject(new AppError('connection.requestDropped', 'Dropped')),
    );

    await act(async () => void result.current[method]());

    expect(calls.slice(2)).toHaveLength(expectedCount);
  },
);

test('a write to another key reads nothing', async () => {
  const { announceWrite } = await renderLoadedQuery();
  await announceWrite('b');
  expect(calls).toHaveLength(1);
});

test('new parameters start without the earlier data', async () => {
  const { result, rerender } = await renderLoadedQuery();
  await rerender('b');
  expect(result.current).toMatchObject({ data: undefined, isLoading: true });
});

test('a reconnect reloads and keeps the data meanwhile', async () => {
  const { result, network } = await renderLoadedQuery();
  await act(() => network.setOnline(false));
  await act(() => network.setOnline(true));
  await waitFor(() =>
    expect(result.current).toMatchObject({ data: 'first', isRefreshing: true }),
  );
});

describe('a polled read', () => {
  const POLL_DELAY_MS = 1000;
  const getPollDelayMs = () => POLL_DELAY_MS;

  afterEach(() => jest.useRealTimers());

  test.each([
    ['connection.busy', 2],
    ['connection.denied', 1],
  ] as const)(
    'that fails with %s is sent %i times in one interval',
    async (code, expectedCount) => {
      calls = [];
      await renderHookInSession(server, () =>
        useServerQuery(testQuery, 'a', getPollDelayMs),
      );
      jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

      await act(async () => calls[0].reject(new AppError(code, 'Refused')));
      await act(() => jest.advanceTimersByTimeAsync(POLL_DELAY_MS));

      expect(calls).toHaveLength(expectedCount);
    },
  );
});
