import { act, screen, waitFor } from '@testing-library/react-native';
import { useWrite } from '../../../src/components/write/useWrite';
import { useCanWrite } from '../../../src/hooks/useCanWrite';
import { describeError } from '../../../src/lib/describeError';
import { renderHookInSession } from '../../support/renderHookInSession';
import { pressButton, typeText } from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const request = { title: 'Delete a:1?', confirmLabel: 'Delete' };
const production = { name: 'Sessions', group: ' Production ', dbIndex: 2 };

/** `tryWrite` resolves to true if the write ran. */
function useTestWrite() {
  const { submitWrite, error } = useWrite();
  const tryWrite = async (writeRequest) => {
    const outcome = await submitWrite(writeRequest, async () => undefined);
    return 'result' in outcome;
  };
  return { tryWrite, error, canWrite: useCanWrite() };
}

const renderWrite = (connection = {}) =>
  renderHookInSession(server, useTestWrite, { connection });

test('a write outside production is allowed without a question', async () => {
  const { result } = await renderWrite();
  await expect(result.current.tryWrite(request)).resolves.toBe(true);
});

test('a write in production asks, naming the connection and database', async () => {
  const { result } = await renderWrite(production);
  void result.current.tryWrite(request);
  expect(await screen.findByText('Sessions · db 2')).toBeOnTheScreen();
});

test('a write that always asks is asked about once in production', async () => {
  const { result } = await renderWrite(production);
  const answer = result.current.tryWrite({
    ...request,
    alwaysConfirm: true,
  });
  await pressButton('Delete');
  await expect(answer).resolves.toBe(true);
});

test('Cancel refuses the write', async () => {
  const { result } = await renderWrite(production);
  const answer = result.current.tryWrite(request);
  await pressButton('Cancel');
  await expect(answer).resolves.toBe(false);
});

test('a read-only connection refuses the write and says why', async () => {
  const { result } = await renderWrite({ isReadOnly: true });
  await expect(result.current.tryWrite(request)).resolves.toBe(false);
  await waitFor(() =>
    expect(describeError(result.current.error).message).toMatch(/is read-only/),
  );
});

test('canWrite is false while offline', async () => {
  const { result, network } = await renderWrite();
  await act(() => network.setOnline(false));
  expect(result.current.canWrite).toBe(false);
});

test('a write confirmed after the device went offline is refused', async () => {
  const { result, network } = await renderWrite(production);
  const answer = result.current.tryWrite(request);
  await act(() => network.setOnline(false));
  await pressButton('Delete');
  await expect(answer).resolves.toBe(false);
});

test('a change of session refuses the write that was being confirmed', async () => {
  const { result, switchDatabase } = await renderWrite(production);
  const answer = result.current.tryWrite(request);
  await screen.findByText(request.title);
  await switchDatabase(3);
  await expect(answer).resolves.toBe(false);
});

describe('a typed confirmation', () => {
  const typedConfirmation = { acceptedTexts: ['0', 'Cache'] };

  test('stays disabled for text that differs in case', async () => {
    const { result } = await renderWrite();
    void result.current.tryWrite({ ...request, typedConfirmation });
    await typeText('Confirmation', 'cache');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('takes any of the accepted texts', async () => {
    const { result } = await renderWrite();
    const answer = result.current.tryWrite({
      ...request,
      typedConfirmation,
    });
    await typeText('Confirmation', 'Cache');
    await pressButton('Delete');
    await expect(answer).resolves.toBe(true);
  });
});
