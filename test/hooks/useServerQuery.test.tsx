import { act, waitFor } from '@testing-library/react-native';
import { useServerQuery } from '../../src/hooks/useServerQuery';
import { renderHookInSession } from '../support/renderHookInSession';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

/** A `load` whose calls the test settles, by call index. */
function createLoader() {
  const calls: {
    resolve: (data: string) => void;
    reject: (error: Error) => void;
  }[] = [];
  const load = () =>
    new Promise<string>((resolve, reject) => calls.push({ resolve, reject }));
  return { calls, load };
}

async function renderLoadedQuery() {
  const { calls, load } = createLoader();
  const view = await renderHookInSession(server, useServerQuery<string>, {
    props: load,
  });
  await act(async () => calls[0].resolve('first'));
  return { ...view, calls };
}

test('a failed reload keeps the data and reports the error', async () => {
  const { result, calls } = await renderLoadedQuery();
  await act(() => void result.current.reload());
  await act(async () => calls[1].reject(new Error('timeout')));
  expect(result.current).toMatchObject({
    data: 'first',
    error: { detail: 'timeout' },
    isRefreshing: false,
  });
});

test('a result that arrives after a later one is discarded', async () => {
  const { result, calls } = await renderLoadedQuery();
  await act(() => void result.current.reload());
  await act(() => void result.current.reload());
  await act(async () => calls[2].resolve('latest'));
  await act(async () => calls[1].resolve('stale'));
  expect(result.current.data).toBe('latest');
});

test('a new load function starts without the earlier data', async () => {
  const { result, rerender } = await renderLoadedQuery();
  await rerender(createLoader().load);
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
