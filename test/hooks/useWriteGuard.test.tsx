import { act, screen } from '@testing-library/react-native';
import { useWriteGuard } from '../../src/hooks/useWriteGuard';
import { renderHookInSession } from '../support/renderHookInSession';
import { pressButton, typeText } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const request = { title: 'Delete a:1?', confirmLabel: 'Delete' };
const production = { name: 'Sessions', group: ' Production ', dbIndex: 2 };

const renderGuard = (connection = {}) =>
  renderHookInSession(server, useWriteGuard, { connection });

test('a write outside production is allowed without a question', async () => {
  const { result } = await renderGuard();
  await expect(result.current.confirmWrite(request)).resolves.toBe(true);
});

test('a write in production asks, naming the connection and database', async () => {
  const { result } = await renderGuard(production);
  void result.current.confirmWrite(request);
  expect(await screen.findByText('Sessions · db 2')).toBeOnTheScreen();
});

test('a write that always asks is asked about once in production', async () => {
  const { result } = await renderGuard(production);
  const answer = result.current.confirmWrite({
    ...request,
    alwaysConfirm: true,
  });
  await pressButton('Delete');
  await expect(answer).resolves.toBe(true);
});

test('Cancel refuses the write', async () => {
  const { result } = await renderGuard(production);
  const answer = result.current.confirmWrite(request);
  await pressButton('Cancel');
  await expect(answer).resolves.toBe(false);
});

test('a read-only connection refuses the write and says why', async () => {
  const { result } = await renderGuard({ isReadOnly: true });
  await expect(result.current.confirmWrite(request)).resolves.toBe(false);
  expect(await screen.findByText(/is read-only/)).toBeOnTheScreen();
});

test('canWrite is false while offline', async () => {
  const { result, network } = await renderGuard();
  await act(() => network.setOnline(false));
  expect(result.current.canWrite).toBe(false);
});

test('a write confirmed after the device went offline is refused', async () => {
  const { result, network } = await renderGuard(production);
  const answer = result.current.confirmWrite(request);
  await act(() => network.setOnline(false));
  await pressButton('Delete');
  await expect(answer).resolves.toBe(false);
});

test('a change of session refuses the write that was being confirmed', async () => {
  const { result, switchDatabase } = await renderGuard(production);
  const answer = result.current.confirmWrite(request);
  await screen.findByText(request.title);
  await switchDatabase(3);
  await expect(answer).resolves.toBe(false);
});

describe('a typed confirmation', () => {
  const typedConfirmation = { acceptedTexts: ['0', 'Cache'] };

  test('stays disabled for text that differs in case', async () => {
    const { result } = await renderGuard();
    void result.current.confirmWrite({ ...request, typedConfirmation });
    await typeText('Confirmation', 'cache');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('takes any of the accepted texts', async () => {
    const { result } = await renderGuard();
    const answer = result.current.confirmWrite({
      ...request,
      typedConfirmation,
    });
    await typeText('Confirmation', 'Cache');
    await pressButton('Delete');
    await expect(answer).resolves.toBe(true);
  });
});
