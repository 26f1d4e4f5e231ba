import { act, renderHook } from '@testing-library/react-native';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';

test('a second run is ignored while the first is pending', async () => {
  const action = jest.fn(() => new Promise(() => {}));
  const { result } = await renderHook(() => useAsyncAction(action));
  await act(() => {
    void result.current.run();
    void result.current.run();
  });
  expect(action).toHaveBeenCalledTimes(1);
});

test('a failure ends the pending state and becomes the error', async () => {
  const { result } = await renderHook(() =>
    useAsyncAction(() => Promise.reject(new Error('refused'))),
  );
  await act(() => result.current.run());
  expect(result.current).toMatchObject({
    isPending: false,
    error: { detail: 'refused' },
  });
});
