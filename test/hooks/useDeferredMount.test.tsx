import { renderHook } from '@testing-library/react-native';
import { useDeferredMount } from '../../src/hooks/useDeferredMount';

async function recordResults() {
  const results: boolean[] = [];
  const { rerender } = await renderHook(
    (resetKey: string) => results.push(useDeferredMount(resetKey)),
    { initialProps: 'first' },
  );
  return { results, rerender };
}

test('is false in the first render, and then true', async () => {
  const { results } = await recordResults();

  expect(results).toEqual([false, true]);
});

test('stays true while resetKey is unchanged', async () => {
  const { results, rerender } = await recordResults();

  await rerender('first');

  expect(results).toEqual([false, true, true]);
});

test('is false in the first render with another resetKey', async () => {
  const { results, rerender } = await recordResults();

  await rerender('second');

  expect(results).toEqual([false, true, false, true]);
});
